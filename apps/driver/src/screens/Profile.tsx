// The Profile tab: who is signed in, their vehicle, whether their position is shared, and the way out.
import { formatKg, text } from "@haulpost/core";
import { useFocusEffect } from "@react-navigation/native";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useCallback } from "react";
import { useStore } from "zustand";
import { FactList } from "../components/account/FactList";
import { ShareLogRow } from "../components/account/ShareLogRow";
import { SharingPanel } from "../components/account/SharingPanel";
import { SignOutButton } from "../components/account/SignOutButton";
import { LocationBanner } from "../components/LocationBanner";
import type { TabProps } from "../navigation/routes";
import { AppText, Avatar, ListRow, PageFrame, SectionLabel } from "../ui";
import { useDriver } from "../use-client";

const { fields, ownerships, profile: words } = text.account;

export function Profile({ navigation }: TabProps<"Profile">): ReactElement {
  const driver = useDriver();
  useFocusEffect(useCallback(() => void driver.refresh(), [driver]));
  const user = useStore(driver.user);
  const { vehicle } = user;

  return (
    <PageFrame title={words.title} testID="driver-account">
      <ListRow title={user.fullName} subtitle={user.login} leading={<Avatar name={user.fullName} />} last />
      <SharingPanel />
      <LocationBanner />
      {user.approval === "approved" && (
        <ListRow
          title={text.incidents.history.title}
          leading={<Avatar icon={TriangleAlert} />}
          chevron
          last
          onPress={() => navigation.navigate("IncidentHistory")}
          testID="open-incident-history"
        />
      )}

      <SectionLabel>{words.driver}</SectionLabel>
      <FactList
        facts={{
          [fields.phone]: user.phone,
          [fields.licenceNo]: user.licenceNo,
          [fields.licenceCategory]: user.licenceCategory,
        }}
      />

      <SectionLabel>{words.vehicle}</SectionLabel>
      {vehicle ? (
        <FactList
          facts={{
            [fields.plate]: vehicle.plate,
            [fields.vehicleType]: vehicle.type,
            [fields.ownership]: ownerships[vehicle.ownership],
            [words.capacity]: vehicle.capacityKg === null ? null : formatKg(vehicle.capacityKg),
          }}
        />
      ) : (
        <AppText ink="quiet">{words.noVehicle}</AppText>
      )}

      <ShareLogRow />
      <SignOutButton />
    </PageFrame>
  );
}
