import type { Signer } from '@/domain/inspection';

export interface SampleScene {
  width: number;
  height: number;
  svg: string;
}

/** Multiplies the shape by lit fractal noise, which gives it the grain of a photo. */
function createTexture(id: string, frequency: string, relief: number): string {
  return `<filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4"/>
    <feDiffuseLighting surfaceScale="${relief}" diffuseConstant="1.2"><feDistantLight azimuth="235" elevation="55"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/></filter>`;
}

const DEFINITIONS = `<defs>
  ${createTexture('grass', '0.11 0.022', 11)}${createTexture('soil', '0.035', 9)}
  ${createTexture('concrete', '0.09', 2)}${createTexture('scum', '0.018', 14)}
  <radialGradient id="depth"><stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.85"/></radialGradient>
  <radialGradient id="vignette" r="0.75"><stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/></radialGradient>
  <linearGradient id="pipe" x2="0" y2="1"><stop stop-color="#f4f1e6"/><stop offset="1" stop-color="#8f8b7c"/></linearGradient>
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7fb2e3"/><stop offset="1" stop-color="#e3eef5"/></linearGradient>
</defs>`;

const GRASS = '<rect width="100%" height="100%" fill="#6d9440" filter="url(#grass)"/>';
const SOIL = '<rect width="100%" height="100%" fill="#9a7b55" filter="url(#soil)"/>';

function createScene(width: number, height: number, shapes: string): SampleScene {
  const vignette = '<rect width="100%" height="100%" fill="url(#vignette)"/>';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${DEFINITIONS}${shapes}${vignette}</svg>`;
  return { width, height, svg };
}

function drawOpenTank(liquidColor: string, fittings: string): string {
  const opening = 'cx="800" cy="600" rx="470" ry="400"';
  return `<ellipse cx="815" cy="635" rx="590" ry="505" opacity="0.35"/>
    <ellipse cx="800" cy="600" rx="570" ry="485" fill="#bdb9ae" filter="url(#concrete)"/>
    <ellipse ${opening} fill="${liquidColor}" filter="url(#scum)"/>${fittings}<ellipse ${opening} fill="url(#depth)"/>`;
}

const BROKEN_OUTLET = '<path d="M1265 530H960l-35 40 40 25-45 35 30 40h315z" fill="url(#pipe)"/>';
const INLET_TEE = `<rect x="335" y="545" width="260" height="110" fill="url(#pipe)"/>
  <circle cx="640" cy="600" r="105" fill="url(#pipe)"/><circle cx="640" cy="600" r="80" fill="#17150f"/>`;

const LID = `<ellipse cx="812" cy="640" rx="500" ry="420" opacity="0.45"/>
  <ellipse cx="800" cy="600" rx="480" ry="400" fill="#2f6b4a" filter="url(#concrete)"/>
  <g fill="none" stroke="#1c4630" stroke-width="12"><ellipse cx="800" cy="600" rx="400" ry="330"/><ellipse cx="800" cy="600" rx="250" ry="205"/></g>
  <rect x="700" y="575" width="200" height="50" rx="25" fill="#163625"/>
  <g fill="#d5d8d6"><circle cx="360" cy="600" r="15"/><circle cx="1240" cy="600" r="15"/><circle cx="800" cy="235" r="15"/><circle cx="800" cy="965" r="15"/></g>`;

const SPRAY_FIELD = `<rect width="100%" height="360" fill="url(#sky)"/>
  <path d="M0 400V250q90-110 200-20 110-130 250-10 90-60 190 40 200 40 330-20 120-140 270-30 200-90 360 30v160z" fill="#3d5e33" filter="url(#soil)"/>
  <rect x="775" y="830" width="50" height="130" rx="10" fill="#22201f"/><rect x="765" y="810" width="70" height="36" rx="10" fill="#8b5fbf"/>
  <path d="M830 820q260-330 620-130M830 825q230-240 520-40M830 830q170-140 380 30" fill="none" stroke="#eef7ff" stroke-width="9" stroke-dasharray="14 22" opacity="0.8"/>`;

const CONTROL_PANEL = `<rect width="100%" height="1250" fill="#c9b79a" filter="url(#concrete)"/>
  <path d="M0 200h1200M0 410h1200M0 620h1200M0 830h1200M0 1040h1200" stroke="#8f8068" stroke-width="10"/>
  <rect x="470" y="900" width="50" height="480" fill="#7d8288"/><rect x="680" y="900" width="50" height="480" fill="#7d8288"/>
  <rect x="335" y="365" width="580" height="640" rx="24" opacity="0.3"/><rect x="540" y="225" width="120" height="140" rx="50" fill="#c7271f"/>
  <rect x="310" y="330" width="580" height="640" rx="24" fill="#a9afb5" filter="url(#concrete)"/>
  <rect x="420" y="440" width="360" height="190" fill="#f3f0e4"/><rect x="420" y="440" width="360" height="55" fill="#e8a512"/>
  <circle cx="500" cy="790" r="50" fill="#2a2d31"/><rect x="670" y="745" width="50" height="90" rx="10" fill="#2a2d31"/>`;

/** Drawings that stand in for a tank's outlet, inlet, scum and lid, a spray field and a panel. */
export const SAMPLE_SCENES: SampleScene[] = [
  createScene(1600, 1200, SOIL + drawOpenTank('#3a382b', BROKEN_OUTLET)),
  createScene(1600, 1200, GRASS + drawOpenTank('#3a382b', INLET_TEE)),
  createScene(1600, 1200, GRASS + drawOpenTank('#8a6b3e', INLET_TEE)),
  createScene(1600, 1200, GRASS + LID),
  createScene(1600, 1200, GRASS + SPRAY_FIELD),
  createScene(1200, 1600, GRASS + CONTROL_PANEL),
];

export const SAMPLE_LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" rx="88" fill="#14532d"/>
  <path d="M200 64c62 80 96 128 96 176a96 96 0 0 1-192 0c0-48 34-96 96-176z" fill="#fff"/>
  <path d="M116 262q42-44 84-8t86-14a86 86 0 0 1-170 22z" fill="#4ade80"/></svg>`;

function createSignatureSvg(pathData: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="180"><path d="${pathData}" fill="none" stroke="#11224e" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

export const SAMPLE_SIGNATURE_SVGS: Record<Signer, string> = {
  inspector: createSignatureSvg(
    'M50 30 35 150M15 45C150-10 150 150 20 155M150 110c-30 0-25 45 5 20l8-20q0 50 27 0 0 45 20 0 15 50 45 10M280 45l12 105 38-75 14 75 48-125q-20 150 20 85 10 45 35 0 15 40 45 5t90-15',
  ),
  client: createSignatureSvg(
    'M15 155 70 30l8 105 62-100q-10 160 40 80 10 45 35-5 5 45 35 5t40 0M340 160l22-125c90-20 70 80-15 68q60 45 75 5 10 45 35 0 15 45 40 5t60-5',
  ),
};
