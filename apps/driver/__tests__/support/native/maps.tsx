// react-native-maps, which takes the app down when it has no key or is given a place that is none.
import { View } from "react-native";
import type { Phone } from "../phone";

function requirePlace({ latitude, longitude }) {
  if (!Number.isFinite(latitude) || !Number.isFinite(longitude))
    throw new Error(`${latitude}, ${longitude} is no place`);
}

export const mapModules = (phone: Phone) => ({
  "react-native-maps": {
    __esModule: true,
    default: function MapView(props) {
      if (!phone.hasMapKey) throw new Error("API key not found");
      return <View {...props} testID="google-map" />;
    },
    Marker(props) {
      requirePlace(props.coordinate);
      return <View {...props} testID="google-marker" />;
    },
    Polyline(props) {
      props.coordinates.forEach(requirePlace);
      return <View {...props} />;
    },
  },
});
