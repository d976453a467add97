export function OpenRoadsideCard(): null {
  return null;
}
