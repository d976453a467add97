import { act, render, screen } from "@testing-library/react-native";
import { createMapView } from "./MapView";

jest.mock("react-native-maps", () => ({ __esModule: true, default: "NativeMapView", Marker: "Marker" }));

it("gives no map without a key, which would crash the app", () => {
  expect(createMapView({ hasGoogleMapsKey: { android: false, ios: false } })).toBeNull();
});

it("stops tracking a marker's view after its first render", () => {
  jest.useFakeTimers();
  const MapView = createMapView({ hasGoogleMapsKey: { android: true, ios: true } });
  const position = { lat: -6.2, lng: 106.8 };
  render(
    <MapView
      colorScheme="light"
      region={{ ...position, latDelta: 1, lngDelta: 1 }}
      markers={[{ ...position, id: "pin", label: "Pin" }]}
    />,
  );

  act(() => jest.runOnlyPendingTimers());

  expect(screen.UNSAFE_getByType("Marker").props.tracksViewChanges).toBe(false);
});

it("moves the camera to the same region again when cameraKey changes", () => {
  const MapView = createMapView({ hasGoogleMapsKey: { android: true, ios: true } });
  const animateToRegion = jest.fn();
  const props = { colorScheme: "light", region: { lat: -6.2, lng: 106.8, latDelta: 1, lngDelta: 1 }, markers: [] };
  render(<MapView {...props} cameraKey={0} />, { createNodeMock: () => ({ animateToRegion }) });
  act(() => screen.UNSAFE_getByType("NativeMapView").props.onMapReady());

  screen.rerender(<MapView {...props} cameraKey={1} />);

  expect(animateToRegion).toHaveBeenCalledTimes(2);
});
