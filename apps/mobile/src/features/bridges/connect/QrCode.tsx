import QRCode from "react-native-qrcode-svg";

/** In its own module, because Metro defers only named imports to their first use. */
export function QrCode({ value, size }: { value: string; size: number }) {
  return <QRCode value={value} size={size} ecl="L" />;
}
