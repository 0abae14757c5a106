import { type IncidentType, incidentTypeSchema, text } from "@haulpost/core";
import type { LucideIcon } from "lucide-react-native";
import CarFront from "lucide-react-native/icons/car-front";
import Clock from "lucide-react-native/icons/clock";
import Siren from "lucide-react-native/icons/siren";
import TrafficCone from "lucide-react-native/icons/traffic-cone";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { AppText, Banner, ChoiceChips, ErrorNote } from "../../ui";

interface Props {
  type: IncidentType | null;
  onChange: (type: IncidentType) => void;
  problem: string | null;
}

const { form: words, types } = text.incidents;
const ICONS: Record<IncidentType, LucideIcon> = {
  breakdown: Wrench,
  accident: CarFront,
  road_hazard: TrafficCone,
  delay: Clock,
};
const CHOICES = incidentTypeSchema.options.map((value) => ({
  value,
  label: types[value],
  icon: ICONS[value],
}));

export function IncidentTypeField({ type, onChange, problem }: Props): ReactElement {
  return (
    <>
      <AppText variant="label">{words.type}</AppText>
      <ChoiceChips
        label={words.type}
        choices={CHOICES}
        value={type}
        onChange={onChange}
        testID="incident-type"
      />
      {problem !== null && <ErrorNote message={problem} testID="incident-type-error" />}
      {type === "accident" && <Banner tone="danger" icon={Siren} message={words.emergency} />}
    </>
  );
}
