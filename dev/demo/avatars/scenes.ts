/** SVG shapes for a 128 × 128 canvas. */
export const scenes = {
  mountains: `
    <rect width="128" height="128" fill="#FFD3A1"/>
    <circle cx="92" cy="40" r="15" fill="#FF8A5B"/>
    <path d="M56 104 94 54l46 56Z" fill="#7C83B8"/>
    <path d="M-12 110 48 30l60 80Z" fill="#4B548F"/>
    <path d="m48 30 18 24-10-3-8 9-7-9-11 3Z" fill="#FFFFFF"/>
    <path d="M0 98c30-12 56 6 128-6v36H0Z" fill="#2E7D6B"/>
    <path d="m88 76 10 26H78ZM102 84l8 20H94Z" fill="#17554A"/>`,
  sailboat: `
    <rect width="128" height="128" fill="#BFE6F2"/>
    <circle cx="32" cy="40" r="13" fill="#FFD15C"/>
    <path d="M68 22v58H36Z" fill="#FFFFFF"/>
    <path d="M73 32c14 12 22 28 24 48H73Z" fill="#F0654F"/>
    <rect y="92" width="128" height="36" fill="#2B8FBF"/>
    <path d="M32 85h68L90 99H42Z" fill="#1F3A5F"/>
    <path d="M0 106q16-8 32 0t32 0 32 0 32 0v22H0Z" fill="#1B6FA0"/>`,
  books: `
    <rect width="128" height="128" fill="#F7E3C3"/>
    <rect x="26" y="40" width="16" height="56" rx="2" fill="#C8553D"/>
    <rect x="44" y="30" width="18" height="66" rx="2" fill="#28666E"/>
    <rect x="64" y="46" width="13" height="50" rx="2" fill="#E9A23B"/>
    <rect x="86" y="40" width="15" height="56" rx="2" fill="#5B4B8A" transform="rotate(-14 93 68)"/>
    <path d="M30 50h8M30 86h8M48 42h10M48 48h10M48 86h10M68 56h5" stroke="#FFF6E5" stroke-width="2.5" stroke-linecap="round"/>
    <rect y="96" width="128" height="32" fill="#8A5A3C"/>`,
  houses: `
    <rect width="128" height="128" fill="#2F3E6B"/>
    <circle cx="96" cy="30" r="8" fill="#FFF1C2"/>
    <path d="M12 128V66l16-14 16 14v62Z" fill="#5FA8A0"/>
    <path d="M84 128V70l16-14 16 14v58Z" fill="#E9A23B"/>
    <path d="M42 128V48l22-20 22 20v80Z" fill="#E4725B"/>
    <path d="M51 54h9v12h-9ZM68 54h9v12h-9ZM51 75h9v12h-9ZM68 75h9v12h-9ZM23 74h9v12h-9ZM96 78h9v12h-9Z" fill="#FFF1C2"/>
    <path d="M56 128v-22a8 8 0 0 1 16 0v22Z" fill="#2F3E6B"/>`,
  cat: `
    <rect width="128" height="128" fill="#9ED8C8"/>
    <ellipse cx="64" cy="128" rx="36" ry="36" fill="#E08A3C"/>
    <path d="m30 62 2-36 24 16h16l24-16 2 36c8 26-12 38-34 38S22 88 30 62Z" fill="#F2A154"/>
    <path d="m37 36 12 9-12 7ZM91 36l-12 9 12 7Z" fill="#F9D2C0"/>
    <ellipse cx="64" cy="85" rx="16" ry="12" fill="#FFF4E6"/>
    <path d="m60 77h8l-4 5Z" fill="#D9615A"/>
    <g fill="none" stroke-linecap="round" stroke-width="2.5">
      <path d="M42 68q6 6 12 0M74 68q6 6 12 0M57 87q4 3 7-3 3 6 7 3" stroke="#4A2E1E"/>
      <path d="M58 45v8M64 44v12M70 45v8" stroke="#CF7528"/>
    </g>`
};
