import { type Coordinates, LIMITS, text } from "@haulpost/core";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from "react";
import { Keyboard, type TextInput, View } from "react-native";
import { Avatar, Composer, ErrorNote, ListRow, RoundButton, useSecondTapBlock } from "../../ui";
import { useChat, useDriver } from "../../use-client";
import { CameraProblem } from "../CameraProblem";
import { useAttempt } from "../use-attempt";
import { useCamera } from "../use-camera";
import { Attached } from "./Attached";
import { LocationFinder } from "./LocationFinder";

const { composer } = text.chat;
const MOST_PHOTOS = 10;

/** Writes a message: its text, photos and quote are all kept as a draft. */
export function MessageComposer({ channelId }: { channelId: string }): ReactElement {
  const driver = useDriver();
  const draft = useChat((chat) => chat.drafts[channelId] ?? "");
  const photoCount = useChat((chat) => chat.attachments[channelId]?.photos.length ?? 0);
  const [isLocating, setLocating] = useState(false);
  const [isChoosing, setChoosing] = useState(false);
  const camera = useCamera({ kind: "chat", channelId }, (taken) =>
    driver.chat.attach(channelId, ({ photos }) => ({ photos: [...photos, ...taken] })),
  );
  const sending = useAttempt();
  useSecondTapBlock(isChoosing);

  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const repliedId = useChat((chat) => chat.attachments[channelId]?.replyTo?.id);
  useEffect(() => {
    if (repliedId !== undefined) input.current?.focus();
  }, [repliedId]);

  const attach = (open: () => void): void => {
    setChoosing(false);
    open();
  };
  const sendLocation = (position: Coordinates): void => {
    setLocating(false);
    sending.run(() => driver.chat.sendLocation(channelId, position));
  };

  const toggleChoices = (): void => {
    Keyboard.dismiss();
    setChoosing(!isChoosing);
  };

  const { length } = draft.trim();
  const isTooLong = length > LIMITS.messageChars;
  return (
    <>
      <CameraProblem problem={camera.problem} />
      {isTooLong && <ErrorNote message={composer.tooLong(length)} />}
      {sending.problem !== null && <ErrorNote message={sending.problem} />}
      {isLocating && <LocationFinder onFound={sendLocation} onCancel={() => setLocating(false)} />}
      <Attached channelId={channelId} />
      {/* Not a sheet: iOS cannot open its camera while one is closing. */}
      {isChoosing && (
        <View>
          {photoCount < MOST_PHOTOS && (
            <>
              <ListRow
                title={composer.takePhoto}
                leading={<Avatar icon={Camera} />}
                onPress={() => attach(camera.take)}
                testID="take-photo"
              />
              <ListRow
                title={composer.pickPhoto}
                leading={<Avatar icon={Images} />}
                onPress={() => attach(() => camera.pick(MOST_PHOTOS - photoCount))}
                testID="pick-photo"
              />
            </>
          )}
          <ListRow
            title={text.chat.location.send}
            leading={<Avatar icon={MapPin} />}
            onPress={() => attach(() => setLocating(true))}
            testID="send-location"
          />
        </View>
      )}
      <Composer
        ref={input}
        multiline
        label={composer.label}
        placeholder={photoCount > 0 ? composer.caption : composer.label}
        value={draft}
        onChangeText={(typed) => driver.chat.setDraft(channelId, typed)}
        canSend={(length > 0 || photoCount > 0) && !isTooLong && !sending.busy && !camera.isBusy}
        onSend={() => sending.run(() => driver.chat.send(channelId))}
        onFocus={() => setChoosing(false)}
        leading={
          <RoundButton
            icon={isChoosing ? X : Plus}
            label={isChoosing ? text.common.cancel : composer.addPhoto}
            onPress={toggleChoices}
            testID="add-photo"
          />
        }
      />
    </>
  );
}
