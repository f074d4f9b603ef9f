const BACKDROPS = {
  coast: `
    <rect width="256" height="256" fill="#8fd0f5"/>
    <circle cx="206" cy="74" r="20" fill="#fff6d6"/>
    <rect y="150" width="256" height="106" fill="#1f86c9"/>
    <path d="M0 150q30-44 78 0z" fill="#3f9d78"/>`,
  mountain: `
    <rect width="256" height="256" fill="#cfe4ff"/>
    <path d="M110 190 204 72h20l90 118z" fill="#5a6fc0"/>
    <path d="m183 98 21-26h20l20 26-17-5-13 11-14-11z" fill="#fff"/>
    <path d="M0 140q70 10 120 50t136-10v76H0z" fill="#3a9468"/>`,
  sunset: `
    <rect width="256" height="256" fill="#ffb98a"/>
    <circle cx="52" cy="150" r="38" fill="#fff0c2"/>
    <path d="M0 176q60-24 120-6t136-34v120H0z" fill="#7b5aa6"/>`,
};

const SUNGLASSES = `
  <path d="M84 108h88l-4 22q-18 10-34-2l-6-7-6 7q-16 12-34 2z" fill="#1b1e27"/>
  <path d="m96 113h14l-8 14h-9z" fill="#fff" opacity=".3"/>`;
const EYES = `
  <circle cx="110" cy="120" r="4.5" fill="#1b1e27"/>
  <circle cx="146" cy="120" r="4.5" fill="#1b1e27"/>`;

/** An SVG of a cyclist's head and shoulders. */
export function drawPortrait({ backdrop, colors, hasSunglasses = false, hasLongHair = false }) {
  const { skin, hair, helmet, jersey } = colors;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    ${BACKDROPS[backdrop]}
    <rect x="78" y="76" width="100" height="${hasLongHair ? 120 : 56}" rx="26" fill="${hair}"/>
    <path d="M32 256q4-58 76-68h40q72 10 76 68z" fill="${jersey}"/>
    <path d="M128 204v52" stroke="#fff" stroke-width="4" opacity=".7"/>
    <path d="M110 160h36v30l-18 16-18-16z" fill="${skin}"/>
    <path d="M110 160h36v20q-18 10-36 0z" opacity=".12"/>
    <ellipse cx="128" cy="122" rx="44" ry="53" fill="${skin}"/>
    ${hasSunglasses ? SUNGLASSES : EYES}
    <path d="M112 146h32q-4 13-16 13t-16-13z" fill="#fff"/>
    <path d="M72 106q-4-62 56-62t56 62q-56-20-112 0z" fill="${helmet}"/>
    <path d="m104 60-8 22m32-28v25m24-19 8 22" stroke="#1b1e27" stroke-width="7" stroke-linecap="round" opacity=".4"/>
  </svg>`;
}
