function drawImage(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${content}</svg>`;
}

function drawWheel(x: number): string {
  return `<circle cx="${x}" cy="430" r="66" fill="#15181d"/><circle cx="${x}" cy="430" r="38" fill="#b9c0c9"/>
    <circle cx="${x}" cy="430" r="12" fill="#5d6570"/>`;
}

/** A parked car from the side, with a dented rear corner. */
export function drawWholeCar(color: string, isFlooded: boolean): string {
  return drawImage(`
    <rect width="800" height="600" fill="#cfe2f1"/>
    <path d="M0 330V150h110v70h90V100h120v150h150V170h130v50h80v-90h120v200z" fill="#aebfd0"/>
    <rect y="330" width="800" height="270" fill="#5b626b"/>
    <path d="M0 550h800" stroke="#e8e8e0" stroke-width="10" stroke-dasharray="90 60"/>
    <ellipse cx="400" cy="492" rx="350" ry="16" fill="#3d4249"/>
    <path d="M70 430l14-44-16-34 18-38 34-104q6-18 30-18h290q34 0 56 24l78 82 120 24q38 10 40 50v58z" fill="${color}"/>
    <path d="M150 214h120v84H124zM288 214h150q22 0 38 16l62 68H288z" fill="#27384a"/>
    <path d="M279 304v116M540 306v70M300 330h36" stroke="#000" stroke-opacity=".3" stroke-width="4"/>
    <path d="M690 334l36 16v20h-44z" fill="#fff6cf"/><path d="M86 316h30l-6 34H72z" fill="#c62828"/>
    <path d="M84 384l40-14 22 10M80 404l36-10" fill="none" stroke="#2b2f35" stroke-width="5"/>
    ${drawWheel(210)}${drawWheel(600)}
    ${isFlooded ? '<path d="M0 400q100-24 200 0t200 0 200 0 200 0v200H0z" fill="#8a7350" opacity=".92"/>' : ""}`);
}

/** A cracked tail lamp above a scratched bumper. */
export function drawCloseUp(color: string): string {
  return drawImage(`
    <rect width="800" height="600" fill="${color}"/>
    <path d="M0 370q400 50 800-10v240H0z" fill="#000" opacity=".16"/>
    <path d="M0 540q400 40 800-10v70H0z" fill="#1c1f24"/>
    <path d="M430 60h370v230H500q-50 0-60-50z" fill="#b71c1c"/><path d="M440 170h360v52H447z" fill="#f3e2d0"/>
    <path d="M600 180l-70-96m70 96l90-100m-90 100l-110 70m110-70l60 96m-60-96l150 10" stroke="#3a0a0a" stroke-width="5"/>
    <path d="M570 160l44-14 26 34-22 36-50-12z" fill="#22090a"/>
    <ellipse cx="320" cy="430" rx="170" ry="62" fill="#000" opacity=".2"/>
    <path d="M130 420l380-26M170 446l350-18M220 470l230-10" stroke="#f4f4f4" stroke-width="5" stroke-linecap="round"/>`);
}

/** An identity card on a table, with bars in place of text. */
export function drawDocument(): string {
  return drawImage(`
    <rect width="800" height="600" fill="#8b6b4d"/>
    <rect x="90" y="110" width="620" height="390" rx="26" fill="#f1f5f8"/>
    <path d="M90 200v-64q0-26 26-26h568q26 0 26 26v64z" fill="#b3261e"/>
    <rect x="130" y="240" width="160" height="210" rx="10" fill="#9db8d4"/>
    <circle cx="210" cy="320" r="42" fill="#44586e"/><path d="M144 450q0-78 66-78t66 78z" fill="#44586e"/>
    <path d="M330 260h300M330 315h220M330 370h270M330 425h160" stroke="#8793a3" stroke-width="18" stroke-linecap="round"/>`);
}
