import { drawGradient, getNoise, repeatShape, type Picture } from "./picture";

function drawTart(x: number, y: number): string {
  const burntSpots = repeatShape(
    13,
    index =>
      `<circle cx="${(getNoise(x + index) - 0.5) * 92}" cy="${(getNoise(y + index) - 0.5) * 92}" r="${9 + getNoise(index) * 20}" fill="url(#caramel)"/>`
  );
  return `<g transform="translate(${x} ${y})"><circle cx="8" cy="12" r="104" opacity=".18"/>
    ${repeatShape(22, index => `<ellipse cx="${88 + getNoise(x + index) * 5}" rx="13" ry="22" transform="rotate(${index * 16.4})" fill="${index % 3 ? "#D39A4E" : "#BF7F36"}"/>`)}
    <circle r="90" fill="#E8BE78"/><circle r="80" fill="url(#custard)" stroke="#B9772E" stroke-width="2"/>${burntSpots}</g>`;
}

export const custardTarts: Picture = {
  width: 840,
  height: 720,
  shapes: `<radialGradient id="custard"><stop stop-color="#FFDF6B"/><stop offset="1" stop-color="#F2B632"/></radialGradient>
    <radialGradient id="caramel"><stop stop-color="#4A200A"/><stop offset=".5" stop-color="#9A4E12" stop-opacity=".8"/><stop offset="1" stop-color="#D98A1F" stop-opacity="0"/></radialGradient>
    <pattern id="tiles" width="150" height="150" patternUnits="userSpaceOnUse" patternTransform="rotate(12)">
      <path d="M0 0h150v150H0Z" fill="#F1F1EA" stroke="#C9CCC8" stroke-width="3"/>
      ${repeatShape(4, index => `<g transform="rotate(${index * 90} 75 75)"><path d="M75 66q-24-24 0-54 24 30 0 54Z" fill="#27569E"/><circle r="32" fill="#7FA6D6" stroke="#27569E" stroke-width="6"/><circle cx="48" cy="48" r="6" fill="#27569E"/></g>`)}
      <circle cx="75" cy="75" r="7" fill="#E5B23A"/></pattern>
    <path d="M0 0h840v720H0Z" fill="url(#tiles)"/>
    <circle cx="364" cy="408" r="290" opacity=".22"/><circle cx="350" cy="390" r="288" fill="#FFFFFF"/><circle cx="350" cy="390" r="246" fill="#F3F0EA"/>
    ${drawTart(340, 266)}${drawTart(246, 456)}${drawTart(462, 444)}
    <circle cx="718" cy="142" r="116" opacity=".22"/><circle cx="708" cy="128" r="115" fill="#FAF8F4"/><circle cx="716" cy="140" r="72" opacity=".14"/>
    <rect x="764" y="116" width="52" height="24" rx="12" fill="#E6E1D8"/><circle cx="708" cy="128" r="72" fill="#FFFFFF"/>
    <circle cx="708" cy="128" r="56" fill="#A9682F" stroke="#6B3716" stroke-width="7"/><path d="M680 138q4-36 44-28" fill="none" stroke="#D29F62" stroke-width="9" stroke-linecap="round"/>`
};

const SARDINE_OUTLINE =
  "M30 190q120-104 252-20l66-50q-18 70 0 140l-66-50q-132 84-252-20Z";

export const sardineSticker: Picture = {
  width: 384,
  height: 384,
  shapes: `${drawGradient("scales", ["#1F6FB5", "#6FC0E8", "#EAF6FB"])}<g transform="translate(14 30) scale(.9) rotate(-20 192 192)" stroke-linejoin="round" stroke-linecap="round">
    <path d="${SARDINE_OUTLINE}" stroke="#FFFFFF" stroke-width="30"/><path d="${SARDINE_OUTLINE}" fill="url(#scales)" stroke="#16344F" stroke-width="6"/>
    ${repeatShape(8, index => `<path d="M${150 + (index % 4) * 30} ${164 + Math.floor(index / 4) * 28}q14 12 0 24" fill="none" stroke="#FFFFFF" stroke-width="5"/>`)}
    <path d="M116 148q24 42 0 84M52 198q16 14 32 6" fill="none" stroke="#16344F" stroke-width="6"/>
    <circle cx="86" cy="178" r="14" fill="#FFFFFF"/><circle cx="84" cy="178" r="8" fill="#16344F"/></g>
    <path d="M92 140c-70-44-34-96 0-58 34-38 70 14 0 58Z" fill="#EE4B5E" stroke="#FFFFFF" stroke-width="10" stroke-linejoin="round"/>`
};
