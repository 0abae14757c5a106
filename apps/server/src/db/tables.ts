import type { AttemptRow, SessionRow, UserRow } from "../accounts/tables";
import type { BlockRow, ChannelRow, MembershipRow, MessageRow, NameWordRow } from "../chat/tables";
import type { FeedRow } from "../feed/tables";
import type { VehicleRow } from "../fleet/tables";
import type { IncidentRow } from "../incidents/tables";
import type { PhotoRow } from "../photos/tables";
import type { PingRow } from "../pings/tables";
import type { PlaceRow, PlacesRevisionRow } from "../places/tables";
import type { CorrectionRow, RefusedReportRow, StatusEventRow } from "../reports/tables";
import type { DroppedStepRow, HandoverRow, TaskRow } from "../tasks/tables";

export interface Tables {
  storeFormat: { version: number };
  vehicles: VehicleRow;
  users: UserRow;
  sessions: SessionRow;
  attempts: AttemptRow;
  feed: FeedRow;
  tasks: TaskRow;
  handovers: HandoverRow;
  droppedSteps: DroppedStepRow;
  photos: PhotoRow;
  statusEvents: StatusEventRow;
  corrections: CorrectionRow;
  refusedReports: RefusedReportRow;
  pings: PingRow;
  incidents: IncidentRow;
  places: PlaceRow;
  placesRevision: PlacesRevisionRow;
  channels: ChannelRow;
  memberships: MembershipRow;
  messages: MessageRow;
  blocks: BlockRow;
  nameWords: NameWordRow;
}
