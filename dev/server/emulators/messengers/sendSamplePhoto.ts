import type { Response } from 'express';
import sharp from 'sharp';

/** A dashboard with a lit engine lamp. */
const DASHBOARD_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" fill="none">
  <rect width="640" height="480" fill="#15181d"/>
  <path d="M150 380a200 200 0 1 1 340 0" stroke="#c9d1dc" stroke-width="18" stroke-dasharray="5 36"/>
  <path d="M250 290v-70h30v-20h70v20h25l20 20h20v70h-20v10h-95l-25-30zM290 180h50m-25 0v20M228 230v50m0-25h22"
    stroke="#ffb020" stroke-width="10" stroke-linejoin="round"/>
</svg>`;

export async function sendSamplePhoto(response: Response): Promise<void> {
  response.type('jpeg').send(await sharp(Buffer.from(DASHBOARD_SVG)).jpeg().toBuffer());
}
