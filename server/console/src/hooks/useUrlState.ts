import { useSearchParams } from "react-router";

/** Keeps a filter, a search or the open record in the URL. An empty string removes the parameter. */
export function useUrlState<Value extends string = string>(name: string): [Value | "", (value: Value | "") => void] {
  const [searchParams, setSearchParams] = useSearchParams();

  function setValue(value: Value | ""): void {
    // Read from the location, so that several updates in one event add up.
    const nextParams = new URLSearchParams(window.location.search);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true });
  }

  return [(searchParams.get(name) ?? "") as Value | "", setValue];
}
