import type { AttemptRow, SessionRow, UserRow } from "./schema/accounts";
import type { BlockRow, ChannelRow, MembershipRow, MessageRow, NameWordRow } from "./schema/chat";
import type { FeedRow } from "./schema/feed";
import type { VehicleRow } from "./schema/fleet";
import type { BackupMarkRow, StoreIdentityRow } from "./schema/identity";
import type { IncidentRow } from "./schema/incidents";
import type { PhotoRow } from "./schema/photos";
import type { PingRow } from "./schema/pings";
import type { PlaceRow, PlacesRevisionRow } from "./schema/places";
import type { CorrectionRow, RefusedReportRow, StatusEventRow } from "./schema/reports";
import type { DroppedStepRow, ReassignmentRow, TaskRow } from "./schema/tasks";

export interface Tables {
  storeFormat: { version: number };
  storeIdentity: StoreIdentityRow;
  backupMarks: BackupMarkRow;
  vehicles: VehicleRow;
  users: UserRow;
  sessions: SessionRow;
  attempts: AttemptRow;
  feed: FeedRow;
  tasks: TaskRow;
  handovers: ReassignmentRow;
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
