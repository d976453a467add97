import { z } from "zod";
import { defineRoute } from "../../http/route";
import { searchSchema } from "../../http/schemas";
import { searchCities } from "./cities";
import { citySchema, placeQuerySchema, placeSchema } from "./schemas";
import { findNearbyPlaces } from "./service";

const listPlaces = defineRoute({
  operationId: "listPlaces",
  method: "get",
  path: "/places",
  access: "driver",
  query: placeQuerySchema,
  result: z.array(placeSchema),
  handle: ({ db, query }) => findNearbyPlaces(db, query),
});

const listCities = defineRoute({
  operationId: "listCities",
  method: "get",
  path: "/cities",
  access: "driver",
  query: z.object({ search: searchSchema }),
  result: z.array(citySchema),
  handle: ({ query }) => searchCities(query.search ?? ""),
});

export const placeRoutes = [listPlaces, listCities];
