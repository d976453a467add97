import type { DistanceUnit, VolumeUnit } from "./types";

export const KILOMETERS_PER_UNIT: Record<DistanceUnit, number> = { kilometer: 1, mile: 1.609344 };
export const LITERS_PER_UNIT: Record<VolumeUnit, number> = { liter: 1, usGallon: 3.785411784, ukGallon: 4.54609 };

function separateWords(label: string): string {
  return label.toLowerCase().replace(/[^a-z]+/g, " ");
}

export function findDistanceUnit(label: string): DistanceUnit | undefined {
  const words = separateWords(label);
  if (/\b(km|kilomet(er|re)s?)\b/.test(words)) return "kilometer";
  return /\b(mi|mil|miles?)\b/.test(words) ? "mile" : undefined;
}

/** A bare "gal" settles nothing, because the US and UK gallons differ by a fifth. */
export function findVolumeUnit(label: string): VolumeUnit | undefined {
  const words = separateWords(label);
  if (/\b(l|ltr|lit(er|re)s?)\b/.test(words)) return "liter";
  if (!/\bgal/.test(words)) return undefined;
  if (/\bus\b/.test(words)) return "usGallon";
  return /\b(uk|imp|imperial)\b/.test(words) ? "ukGallon" : undefined;
}
