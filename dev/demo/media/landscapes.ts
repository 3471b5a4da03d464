import { drawGradient, getNoise, repeatShape, type Picture } from "./picture";

const WALL_COLORS = [
  "#FBF3E4",
  "#F4D38C",
  "#FFFAF2",
  "#EDB9A6",
  "#F7EAD6",
  "#BBD6DF"
];
const ROOF_COLORS = ["#C9562F", "#D9703F", "#B8482A"];

function drawHouse(x: number, y: number, scale: number, seed: number): string {
  const wall = WALL_COLORS[Math.floor(getNoise(seed) * WALL_COLORS.length)];
  const windows = repeatShape(
    6,
    index =>
      `<rect x="${10 + (index % 3) * 24}" y="${14 + Math.floor(index / 3) * 34}" width="12" height="20" fill="#3D4F5C" stroke="#FFFFFF" stroke-width="2"/>`
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M0 0h104v170H0Z" fill="${wall}"/><path d="M80 0h24v170H80ZM0 0h80v5H0Z" fill="#4A3040" opacity=".24"/>
    <path d="M-4 0 20-26h62l26 26Z" fill="${ROOF_COLORS[seed % 3]}"/><path d="M82-26l26 26H80Z" opacity=".2"/>
    <path d="M${26 + (seed % 4) * 11}-35h7v17h-7Z" fill="#F3E9DA"/>${windows}</g>`;
}

function drawHouseRow(rowIndex: number): string {
  const scale = 0.42 + rowIndex * 0.17;
  return repeatShape(Math.ceil(10.5 / scale), columnIndex => {
    const seed = rowIndex * 31 + columnIndex;
    const x = (columnIndex - getNoise(rowIndex)) * 100 * scale;
    const y =
      250 +
      rowIndex * (38 + rowIndex * 7) +
      x * (0.2 - rowIndex * 0.028) +
      getNoise(seed + 5) * 42 * scale;
    return drawHouse(x, y, scale, seed);
  });
}

export const rooftops: Picture = {
  width: 960,
  height: 720,
  shapes: `${drawGradient("sky", ["#4F9BDB", "#A9D3F0", "#F3EBDD"])}${drawGradient("river", ["#7DB4D6", "#2F79AE"])}
    <path d="M0 0h960v300H0Z" fill="url(#sky)"/>
    ${repeatShape(14, index => `<ellipse cx="${480 + getNoise(index) * 420}" cy="${70 + getNoise(index + 20) * 80}" rx="${60 + getNoise(index + 40) * 90}" ry="9" fill="#FFFFFF" opacity=".2"/>`)}
    <path d="M0 280q300-26 520-8t440-12v40H0Z" fill="#9DB5C4"/><path d="M0 288h960v432H0Z" fill="url(#river)"/>
    <path d="M770 350v-40l22 40Zm-4 0v-30l-15 30Zm-18 4h46l-8 8h-31Z" fill="#FFFFFF"/>
    <g fill="#FBF6EC"><path d="M170 300V190h8a52 56 0 0 1 104 0h8v110Z"/><path d="M221 140v-26l9-13 9 13v26Z"/></g>
    <path d="M244 137q38 14 38 53h8v110h-28V190q0-34-18-53ZM170 190h92v6h-92Z" fill="#4A3040" opacity=".16"/>
    ${repeatShape(3, index => `<rect x="${185 + index * 26}" y="210" width="12" height="30" rx="6" fill="#55656F"/>`)}
    ${repeatShape(6, drawHouseRow)}
    ${repeatShape(260, index => `<circle cx="${960 - getNoise(index) ** 2 * 300}" cy="${720 - getNoise(index + 300) * (1 - getNoise(index) ** 2) * 250}" r="${7 + (index % 5) * 2}" fill="${["#2F6B3B", "#D6317F", "#E95DA0", "#44854A", "#B81F69"][index % 5]}"/>`)}`
};

function drawBridgeTower(x: number): string {
  return `<path d="M${x} 380V150m18 0v230" stroke-width="6"/>
    ${repeatShape(5, index => `<path d="M${x} ${158 + index * 28}l18 24m0-24-18 24" stroke-width="2.5"/>`)}`;
}

export const riverSunset: Picture = {
  width: 960,
  height: 540,
  shapes: `${drawGradient("sky", ["#40407F", "#A85A8C", "#F2865E", "#FFD083"])}${drawGradient("river", ["#E08A6E", "#6F4C7F", "#2B2D5C"])}
    <radialGradient id="glow"><stop stop-color="#FFF1B8"/><stop offset="1" stop-color="#FFC46B" stop-opacity="0"/></radialGradient>
    <path d="M0 0h960v370H0Z" fill="url(#sky)"/><circle cx="500" cy="325" r="190" fill="url(#glow)"/><circle cx="500" cy="330" r="34" fill="#FFFBE3"/>
    ${repeatShape(18, index => `<ellipse cx="${getNoise(index) * 960}" cy="${60 + getNoise(index + 20) * 150}" rx="${70 + getNoise(index + 40) * 110}" ry="5" fill="#FFC2A1" opacity=".22"/>`)}
    <path d="M0 318q160-6 330 44h350q160-30 280-24v34H0Z" fill="#6B4670"/><path d="M0 366h960v174H0Z" fill="url(#river)"/>
    ${repeatShape(70, index => `<ellipse cx="${500 + (getNoise(index) - 0.5) * (50 + index * 2.6)}" cy="${370 + index * 2.4}" rx="${10 + getNoise(index + 9) * 34}" ry="1.3" fill="#FFE2A0" opacity="${0.9 - index / 100}"/>`)}
    <g fill="none" stroke="#43233F">${drawBridgeTower(240)}${drawBridgeTower(700)}
      <path d="M0 296h960" stroke-width="10"/><path d="M0 285q150-30 249-133 230 270 460 0 100 103 251 133" stroke-width="3"/>
      ${repeatShape(22, index => `<path d="M${269 + index * 20} 296V${287 - 135 * ((index - 10.5) / 11.5) ** 2}"/>`)}</g>
    <path d="M330 452v-70l38 70Zm-5 0v-54l-26 54Zm-32 6h82l-14 13h-56Z" fill="#2A1B38"/>`
};

function drawFacade(index: number): string {
  const windows = repeatShape(
    8,
    windowIndex =>
      `<g transform="translate(${36 + (windowIndex % 2) * 108} ${50 + Math.floor(windowIndex / 2) * 160})">
      <path d="M0 0h60v104H0Z" fill="#3A5260" stroke="#FBF6EC" stroke-width="9"/><path d="M30 0v104M0 32h60" stroke="#FBF6EC" stroke-width="4"/>
      <path d="M-12 70h84v40h-84Z${repeatShape(6, barIndex => `M${barIndex * 12} 70v40`)}" fill="none" stroke="#24382F" stroke-width="3"/></g>`
  );
  return `<g transform="translate(${index * 240} ${20 + index * 50})">
    <path d="M0 0h240v800H0Z" fill="${["#E7A192", "#F5EAD5", "#8FBBD0"][index]}"/><path d="M-6-16h252V4H-6Z" fill="#B8482A"/>${windows}</g>`;
}

export const tram: Picture = {
  width: 720,
  height: 960,
  shapes: `${drawGradient("paint", ["#FFCE2E", "#EDA00C"])}${drawGradient("glass", ["#7FA5B8", "#22343F"])}
    <path d="M0 0h720v300H0Z" fill="#79B8EA"/>${repeatShape(3, drawFacade)}<path d="M0 730h720v230H0Z" fill="#5F5B5C"/>
    ${repeatShape(252, index => `<rect x="${(index % 21) * 36 - (Math.floor(index / 21) % 2) * 18}" y="${733 + Math.floor(index / 21) * 19}" width="32" height="15" rx="6" fill="#A8A19B" opacity="${0.35 + getNoise(index) * 0.5}"/>`)}
    <path d="M290 780 210 960m220-180 80 180" stroke="#D9D6D2" stroke-width="10"/>
    <path d="M0 150l720 60M0 215l720-50M360 300l26-118" stroke="#22262B" stroke-width="4"/>
    <ellipse cx="372" cy="836" rx="215" ry="30" opacity=".42"/><rect x="215" y="760" width="290" height="76" rx="12" fill="#22262B"/>
    <rect x="186" y="370" width="348" height="420" rx="34" fill="url(#paint)"/><path d="M186 380h348v220H186Z" fill="#FBF6EC"/>
    <path d="M172 392q10-66 188-66t188 66Z" fill="#DDD8CE"/><rect x="316" y="280" width="88" height="62" rx="8" fill="#22262B"/>
    <g fill="none" stroke="#FFFFFF" stroke-width="5"><path d="M335 304c2-14 26-10 17 5l-15 18h19"/><circle cx="375" cy="303" r="7"/><circle cx="375" cy="319" r="9"/></g>
    <g fill="url(#glass)" stroke="#7A4423" stroke-width="7"><rect x="202" y="416" width="68" height="164" rx="12"/><rect x="286" y="416" width="148" height="164" rx="12"/><rect x="450" y="416" width="68" height="164" rx="12"/></g>
    <circle cx="360" cy="512" r="21" fill="#1A2730"/><path d="M318 576q4-40 42-40t42 40Z" fill="#1A2730"/><path d="M292 540l80-118h36l-104 152h-12Z" fill="#FFFFFF" opacity=".14"/>
    <path d="M186 604h348M278 604v170m164-170v170" stroke="#B97B08" stroke-width="4"/><path d="M490 392h44v370h-44Z" opacity=".09"/>
    <circle cx="360" cy="690" r="29" fill="#FFFBE3" stroke="#8C8F93" stroke-width="9"/><circle cx="234" cy="716" r="11" fill="#D9531E"/><circle cx="486" cy="716" r="11" fill="#D9531E"/>
    <rect x="176" y="764" width="368" height="26" rx="12" fill="#33383E"/>`
};
