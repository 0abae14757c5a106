// react-native-maps has no web build.
export { MapSketch as MapCanvas } from "../components/MapSketch";
