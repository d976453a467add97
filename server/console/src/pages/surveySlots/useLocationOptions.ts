import { useQuery } from "@tanstack/react-query";
import { api, readData } from "../../api/client";

/** Labels of the active locations, by ID. */
export function useLocationOptions(): Record<string, string> {
  const { data = [] } = useQuery({
    queryKey: ["surveyLocations"],
    queryFn: () => readData(api.GET("/staff/locations")),
  });
  return Object.fromEntries(data.map(({ id, name, timeZone }) => [id, `${name} (${timeZone})`]));
}
