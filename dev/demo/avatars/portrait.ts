import { getHairShapes, type HairStyle } from "./hair-styles";

const OUTLINE_COLOR = "#2B211E";

interface PortraitOptions {
  background: string;
  skin: string;
  hair: string;
  shirt: string;
  hairStyle: HairStyle;
  hasBeard?: boolean;
  hasGlasses?: boolean;
  hasEarrings?: boolean;
}

const beard =
  '<path d="M40 60c0 20 9 32 24 32s24-12 24-32h-2c-2 9-6 13-11 12-7-3-15-3-22 0-5 1-9-3-11-12Z"/>';

const glasses = `
  <g fill="#FFFFFF" fill-opacity=".18" stroke="${OUTLINE_COLOR}" stroke-width="1.6">
    <circle cx="53.5" cy="60" r="7.5"/><circle cx="74.5" cy="60" r="7.5"/>
    <path d="M61 59q3-2 6 0M46 59l-6-2M82 59l6-2"/>
  </g>`;

const earrings = `
  <g fill="none" stroke="#F5C451" stroke-width="1.8">
    <circle cx="39" cy="73" r="4"/><circle cx="89" cy="73" r="4"/>
  </g>`;

const cheeks = `
  <g fill="#E8594F" opacity=".22">
    <circle cx="49" cy="70" r="4.5"/><circle cx="79" cy="70" r="4.5"/>
  </g>`;

const facialFeatures = `
  <g fill="${OUTLINE_COLOR}">
    <ellipse cx="54" cy="60.5" rx="2.2" ry="2.7"/><ellipse cx="74" cy="60.5" rx="2.2" ry="2.7"/>
  </g>
  <g fill="none" stroke="${OUTLINE_COLOR}" stroke-linecap="round" stroke-width="1.6">
    <path d="M49.5 54q4.5-3 9-.5M78.5 54q-4.5-3-9-.5" opacity=".7"/>
    <path d="M61.5 68q2.5 2 5 0" opacity=".35"/>
  </g>
  <path d="M56.5 74.5q7.5 2 15 0c-1 8-14 8-15 0Z" fill="#FFFFFF"/>`;

/** Returns SVG shapes for a 128 × 128 canvas. */
export function drawPortrait({
  background,
  skin,
  hair,
  shirt,
  hairStyle,
  hasBeard,
  hasGlasses,
  hasEarrings
}: PortraitOptions): string {
  const { behindHead = "", overHead } = getHairShapes(hairStyle);
  return `
    <rect width="128" height="128" fill="${background}"/>
    <g fill="${hair}">${behindHead}</g>
    <path d="M18 130c2-22 17-32 46-32s44 10 46 32Z" fill="${shirt}"/>
    <path d="M54 80h20v19c0 12-20 12-20 0Z" fill="${skin}"/>
    <path d="M54 82h20v8c-6 5-14 5-20 0Z" opacity=".14"/>
    <g fill="${skin}">
      <circle cx="40" cy="64" r="5"/><circle cx="88" cy="64" r="5"/>
      <rect x="40" y="30" width="48" height="58" rx="24" ry="26"/>
    </g>
    <g fill="${hair}">${hasBeard ? beard : cheeks}${overHead}</g>
    ${facialFeatures}
    ${hasGlasses ? glasses : ""}
    ${hasEarrings ? earrings : ""}`;
}
