/** A worn brake pad above a new one, seen from the side, with a ruler. */
export const WORN_PAD_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
  <radialGradient id="background" r="0.8">
    <stop stop-color="#e3e0da" />
    <stop offset="1" stop-color="#a9a59e" />
  </radialGradient>
  <rect width="960" height="720" fill="url(#background)" />
  <g transform="rotate(-6 480 360)">
    <path d="M215 250l16-18h368l16 18z" fill="#8a5a3c" />
    <rect x="170" y="250" width="490" height="44" rx="12" fill="#4b3a31" />
    <path d="M215 480l46-96h144v80h20v-80h144l46 96z" fill="#77736e" />
    <rect x="170" y="480" width="490" height="44" rx="12" fill="#1d2226" />
    <rect x="700" y="120" width="84" height="480" rx="6" fill="#f2cf4a" />
    <path d="M710 138v452" stroke="#1d2226" stroke-width="20" stroke-dasharray="2 7" />
    <path d="M720 138v452" stroke="#1d2226" stroke-width="40" stroke-dasharray="2 43" />
    <ellipse cx="415" cy="255" rx="270" ry="82" fill="none" stroke="#d92d20" stroke-width="7" />
  </g>
</svg>`;
