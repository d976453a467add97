export const EMERGENCY_NUMBERS = { emergency: "112", ambulance: "119", police: "110", tollRoad: "14080" } as const;
