import { claimsSection } from "./claims";
import { contentSection } from "./content";
import { feedbackSection } from "./feedback";
import { insurerLocationsSection } from "./insurerLocations";
import { policiesSection } from "./policies";
import { quotesSection } from "./quotes";
import { roadsideSection } from "./roadside";
import { surveySlotsSection } from "./surveySlots";
import type { Section } from "./section";

/** In sidebar order. */
export const sections: Section[] = [
  claimsSection,
  roadsideSection,
  quotesSection,
  surveySlotsSection,
  policiesSection,
  insurerLocationsSection,
  contentSection,
  feedbackSection,
];
