import { makeJpeg } from "../../../../apps/server/__tests__/support";
import type { Phone } from "./phone";

export const takePhotoOf = async (phone: Phone, bytes: number) =>
  phone.takePhoto(Buffer.concat([await makeJpeg()], bytes));

/** Each answer takes a round trip and its piece's time, on the phone's clock. */
export function slowDown({ network, clock }: Phone, bytesPerMs = 5) {
  network.fault = ({ route, body }) => {
    const ms = 600 + (route === "POST /photos" ? body.get("file").size + 1000 : 500) / bytesPerMs;
    return { replyAfter: new Promise<void>((resolve) => clock.after(Math.round(ms), resolve)) };
  };
}
