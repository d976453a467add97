const CAR = `
  <path d="M40 150l14-50q6-20 34-24l62-8 60-52q16-14 44-14h130q26 0 44 18l54 54q50 8 54 40v36q0 14-14 14H54q-16 0-14-14z" fill="currentColor"/>
  <path d="M182 68l42-38q10-8 28-8h52v46zm140 0V22h58q18 0 30 12l34 34z" fill="#12233f"/>
  <g fill="#dbe4f0" stroke="#101827" stroke-width="22"><circle cx="140" cy="160" r="32"/><circle cx="430" cy="160" r="32"/></g>`;

const repeatShape = (count: number, drawShape: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join("");

const SKYLINE = repeatShape(13, (index) => {
  const height = 120 + ((index * 97) % 170);
  return `<rect x="${index * 76}" y="${430 - height}" width="68" height="${height}" rx="4" fill="#0a1f3a" opacity=".35"/>`;
});

const SCENERY = {
  city: `<circle cx="780" cy="130" r="64" fill="#fff" opacity=".6"/>${SKYLINE}`,
  rain:
    SKYLINE +
    repeatShape(
      70,
      (index) =>
        `<path d="M${(index * 137) % 980} ${(index * 83) % 420}l-12 36" stroke="#fff" stroke-width="3" opacity=".5"/>`,
    ),
  mountains: `<circle cx="190" cy="140" r="60" fill="#fff" opacity=".7"/>
    <path d="M0 430l250-230 150 130 230-240 330 340z" fill="#0a1f3a" opacity=".3"/>
    <path d="M0 430V340q200-90 440 20t520-30v100z" fill="#04704f" opacity=".7"/>`,
  stage: repeatShape(
    5,
    (index) => `<path d="M${80 + index * 200} 0L${180 + index * 100} 430h220z" fill="#fff" opacity=".16"/>`,
  ),
};

export interface Illustration {
  scenery: keyof typeof SCENERY;
  skyColors: [top: string, bottom: string];
  carColor: string;
}

export function drawIllustration({ scenery, skyColors, carColor }: Illustration): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColors[0]}"/><stop offset="1" stop-color="${skyColors[1]}"/></linearGradient>
    <rect width="960" height="430" fill="url(#sky)"/>${SCENERY[scenery]}
    <rect y="430" width="960" height="110" fill="#273449"/>
    <path d="M0 505h960" stroke="#fff" stroke-width="6" stroke-dasharray="70 50" opacity=".6"/>
    <g transform="translate(200 270)" color="${carColor}">${CAR}</g>
  </svg>`;
}
