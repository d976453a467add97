import { Truck } from "react-feather";
import { api, readData } from "../../api/client";
import type { Section } from "../section";
import { RoadsidePage } from "./RoadsidePage";

export const roadsideSection: Section = {
  path: "/roadside",
  label: "Roadside",
  icon: Truck,
  Page: RoadsidePage,
  fetchCount: async () => (await readData(api.GET("/staff/roadside-requests/count"))).count,
};
