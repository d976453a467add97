/** Approximate centers, for placing a pin when there is no GPS position. */
export const MAJOR_CITIES = [
  { name: "Jakarta", lat: -6.2, lng: 106.82 },
  { name: "Bandung", lat: -6.92, lng: 107.61 },
  { name: "Surabaya", lat: -7.26, lng: 112.75 },
  { name: "Semarang", lat: -6.99, lng: 110.42 },
  { name: "Yogyakarta", lat: -7.8, lng: 110.36 },
  { name: "Medan", lat: 3.59, lng: 98.67 },
  { name: "Palembang", lat: -2.98, lng: 104.76 },
  { name: "Denpasar", lat: -8.66, lng: 115.22 },
  { name: "Balikpapan", lat: -1.26, lng: 116.83 },
  { name: "Makassar", lat: -5.14, lng: 119.42 },
  { name: "Jayapura", lat: -2.54, lng: 140.71 },
] as const;
