import type { LocalPhoto } from "@haulpost/client";
import { LIMITS, text } from "@haulpost/core";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { pickPhoto, recoverPhoto, takePhoto, type PhotoOutcome } from "../../platform/camera";
import { canOpenSettings, openSettings } from "../../platform/permissions";
import { Avatar, Banner, Composer, ErrorNote, ListRow, RoundButton } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import { useAttempt } from "../use-attempt";
import { AttachedPhoto } from "./AttachedPhoto";
import { DiscardPhotoDialog } from "./DiscardPhotoDialog";

const { composer } = text.chat;
const TO_SETTINGS = canOpenSettings ? { label: text.common.openSettings, onPress: openSettings } : undefined;

/** Writes a message: its text, which is kept as a draft, and at most one photo. */
export function MessageComposer({ channelId }: { channelId: string }): ReactElement {
  const driver = useDriver();
  const draft = useChat((chat) => chat.drafts[channelId] ?? "");
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [lastPick, setLastPick] = useState<PhotoOutcome["kind"] | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const picking = useAttempt();
  const sending = useAttempt();

  useEffect(() => {
    void recoverPhoto().then((shot) => shot && setPhoto(shot));
  }, []);

  const attach = (source: () => Promise<PhotoOutcome>): void =>
    picking.run(async () => {
      setChoosing(false);
      const outcome = await source();
      setLastPick(outcome.kind);
      if (outcome.kind === "taken") setPhoto(outcome.photo);
    });
  const send = (): void =>
    sending.run(async () => {
      await driver.chat.send(channelId, { text: draft, photo });
      setPhoto(null);
      setLastPick(null);
    });

  const toggleChoices = (): void => {
    Keyboard.dismiss();
    setChoosing(!isChoosing);
  };

  const { length } = draft.trim();
  const isTooLong = length > LIMITS.messageChars;
  return (
    <>
      {lastPick === "refused" && (
        <Banner
          tone="warning"
          icon={CameraOff}
          message={composer.cameraRefused}
          action={TO_SETTINGS}
          testID="camera-refused"
        />
      )}
      {(lastPick === "failed" || picking.problem !== null) && <ErrorNote message={composer.photoFailed} />}
      {isTooLong && <ErrorNote message={composer.tooLong(length)} />}
      {sending.problem !== null && <ErrorNote message={sending.problem} />}
      {photo && <AttachedPhoto photoId={photo.id} onRemove={() => setPhoto(null)} />}
      <DiscardPhotoDialog hasPhoto={photo !== null} />
      {/* Not a sheet: iOS cannot open its camera while one is closing. */}
      {isChoosing && (
        <View>
          <ListRow
            title={composer.takePhoto}
            leading={<Avatar icon={Camera} />}
            onPress={() => attach(takePhoto)}
            testID="take-photo"
          />
          <ListRow
            title={composer.pickPhoto}
            leading={<Avatar icon={Images} />}
            onPress={() => attach(pickPhoto)}
            testID="pick-photo"
          />
        </View>
      )}
      <Composer
        multiline
        label={composer.label}
        placeholder={photo ? composer.caption : composer.label}
        value={draft}
        onChangeText={(typed) => driver.chat.setDraft(channelId, typed)}
        canSend={(length > 0 || photo !== null) && !isTooLong && !sending.busy}
        onSend={send}
        onFocus={() => setChoosing(false)}
        leading={
          <RoundButton
            icon={isChoosing ? X : Camera}
            label={isChoosing ? text.common.cancel : composer.addPhoto}
            onPress={toggleChoices}
            testID="add-photo"
          />
        }
      />
    </>
  );
}
