const MAX_SUGGESTION_COUNT = 8;

/** Passenger cars sold in Indonesia, new or used. The most common makes and models come first. */
const MODELS_BY_MAKE = new Map(
  Object.entries({
    Toyota:
      "Avanza, Kijang Innova, Innova Zenix, Calya, Rush, Veloz, Agya, Fortuner, Raize, Yaris, Yaris Cross, Alphard, Voxy, Sienta, Vios, Corolla Altis, Corolla Cross, Camry, Hilux, Land Cruiser",
    Daihatsu: "Sigra, Xenia, Terios, Ayla, Gran Max, Rocky, Sirion, Luxio, Taruna",
    Honda: "Brio, HR-V, Jazz, Mobilio, CR-V, BR-V, WR-V, City, Civic, Freed, Accord, Odyssey",
    Mitsubishi: "Xpander, Xpander Cross, Pajero Sport, Xforce, Destinator, Triton, Outlander Sport, Mirage, L300",
    Suzuki: "Ertiga, XL7, Carry, Ignis, Baleno, Jimny, Grand Vitara, Fronx, S-Presso, APV, Karimun Wagon R, Swift",
    Hyundai: "Stargazer, Creta, Ioniq 5, Palisade, Santa Fe, Kona, Tucson, Staria, Ioniq 6",
    Wuling: "Air ev, Confero, BinguoEV, Almaz, Cortez, Alvez, Cloud EV, Formo",
    BYD: "M6, Atto 1, Atto 3, Sealion 7, Seal, Dolphin",
    Nissan: "Grand Livina, Livina, X-Trail, Serena, March, Juke, Magnite, Kicks, Terra, Navara",
    Mazda: "CX-5, CX-3, Mazda2, Mazda3, CX-30, CX-8, CX-60, Biante",
    Chery: "Omoda 5, Omoda E5, Tiggo Cross, Tiggo 7 Pro, Tiggo 8, J6",
    Isuzu: "Panther, mu-X, D-Max, Traga",
    Kia: "Sonet, Seltos, Carens, Carnival, Picanto, Rio, Sportage, EV6",
    BMW: "3 Series, 5 Series, 7 Series, X1, X3, X5, iX",
    "Mercedes-Benz": "C-Class, E-Class, S-Class, A-Class, GLA, GLC, GLE",
    Lexus: "RX, LM, NX, UX, ES, LX",
    MG: "ZS, 4 EV, HS, 5 GT",
    Ford: "Ranger, Everest, Fiesta, EcoSport",
    Chevrolet: "Spin, Captiva, Trax, Trailblazer",
    Datsun: "GO, GO+, Cross",
    Volkswagen: "Tiguan, Polo, Golf, T-Cross",
    Subaru: "Forester, Crosstrek, Outback, WRX",
    DFSK: "Glory 560, Glory 580, Gelora",
    Geely: "EX5",
    Denza: "D9",
    VinFast: "VF 3, VF 5, VF e34",
  }).map(([make, models]) => [make, models.split(", ")]),
);

/** Makes `hrv` equal to `HR-V`. */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, "");
}

/** Names that start with `text` come first. A complete name needs no suggestion of itself. */
function filterNames(names: string[], text: string): string[] {
  const query = normalizeName(text);
  const matches = names.filter((name) => name !== text.trim() && normalizeName(name).includes(query));
  const isPrefixMatch = (name: string): boolean => normalizeName(name).startsWith(query);
  return [...matches.filter(isPrefixMatch), ...matches.filter((name) => !isPrefixMatch(name))].slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}

export function suggestMakes(text: string): string[] {
  return filterNames([...MODELS_BY_MAKE.keys()], text);
}

export function suggestModels(make: string, text: string): string[] {
  const [, models = []] = [...MODELS_BY_MAKE].find(([name]) => normalizeName(name) === normalizeName(make)) ?? [];
  return filterNames(models, text);
}
