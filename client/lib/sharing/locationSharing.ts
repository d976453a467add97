import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Coordinates, KeyValueStorage, LocationFailure, LocationProvider } from "@/lib/adapters/types";
import { readData, type ApiClient } from "@/lib/api/client";
import { isRetryableError } from "@/lib/api/errors";
import { hasMovedEnough } from "@/lib/domain/friendPositions";

export const SHARING_HOURS = [1, 4, 12] as const;
export type SharingHours = (typeof SHARING_HOURS)[number];

const MS_PER_HOUR = 3_600_000;
const POSITION_INTERVAL_MS = 60_000;

export interface SharingSession {
  groupId: string;
  /** The end on the server's clock. It also identifies the session there. */
  shareUntil: string;
  /** The end on the phone's clock. */
  expiresAtMs: number;
  /** `stopping` has yet to reach the server. `stopped` overrides cached responses that still show the session. */
  status: "active" | "stopping" | "stopped";
}

export interface SharingState {
  /** At most one for each group. */
  sessions: SharingSession[];
  /** Why the latest attempt to read the position failed. */
  locationFailure: LocationFailure | null;
}

export interface LocationSharing {
  store: StoreApi<SharingState>;
  /** Resolves with the failure if the phone has no position. Nothing is then started. */
  startSharing(groupId: string, hours: SharingHours): Promise<LocationFailure | null>;
  stopSharing(session: Pick<SharingSession, "groupId" | "shareUntil">): void;
  /** Drops expired sessions, and sends pending stops and due positions. Call it every few seconds. */
  synchronize(): Promise<void>;
}

interface SharingDependencies {
  api: ApiClient;
  storage: KeyValueStorage;
  location: LocationProvider;
  /** Called after the server has accepted a change. */
  onServerChange(): void;
}

export function createLocationSharing({
  api,
  storage,
  location,
  onServerChange,
}: SharingDependencies): LocationSharing {
  const store = createStore<SharingState>()(
    persist((): SharingState => ({ sessions: [], locationFailure: null }), {
      name: "locationSharing",
      storage: createJSONStorage(() => storage),
      partialize: ({ sessions }) => ({ sessions }),
    }),
  );
  const sentPositions = new WeakMap<SharingSession, Coordinates>();
  const sendingStops = new WeakSet<SharingSession>();
  let positionReadAtMs = 0;

  const listSessions = (status: SharingSession["status"]): SharingSession[] =>
    store.getState().sessions.filter((session) => session.status === status && session.expiresAtMs > Date.now());

  function saveSession(session: SharingSession): void {
    store.setState(({ sessions }) => ({
      sessions: [...sessions.filter(({ groupId }) => groupId !== session.groupId), session],
    }));
  }

  /** A session that was replaced during the request stays as it is. */
  function markStopped(session: SharingSession): void {
    if (store.getState().sessions.includes(session)) saveSession({ ...session, status: "stopped" });
    onServerChange();
  }

  async function sendPosition(session: SharingSession, { lat, lng }: Coordinates): Promise<void> {
    const sentPosition = sentPositions.get(session);
    if (sentPosition && !hasMovedEnough(sentPosition, { lat, lng })) return;
    try {
      await api.PUT("/groups/{id}/position", { params: { path: { id: session.groupId } }, body: { lat, lng } });
      sentPositions.set(session, { lat, lng });
      onServerChange();
    } catch (error) {
      // A refusal means that the session has ended on the server, or that the user has left the group.
      if (!isRetryableError(error)) markStopped(session);
    }
  }

  async function sendDuePositions(): Promise<void> {
    // The absolute difference tolerates a clock that was set back.
    if (listSessions("active").length === 0 || Math.abs(Date.now() - positionReadAtMs) < POSITION_INTERVAL_MS) return;
    positionReadAtMs = Date.now();
    const { position, failure } = await location.getPosition({ shouldAskPermission: false });
    store.setState({ locationFailure: failure ?? null });
    // The sessions are listed again, because the driver can stop while the GPS is read.
    if (position) await Promise.all(listSessions("active").map((session) => sendPosition(session, position)));
  }

  async function sendStop(session: SharingSession): Promise<void> {
    if (sendingStops.has(session)) return;
    sendingStops.add(session);
    const { groupId: id, shareUntil } = session;
    try {
      await api.DELETE("/groups/{id}/sharing", { params: { path: { id }, query: { shareUntil } } });
      markStopped(session);
    } catch (error) {
      if (!isRetryableError(error)) markStopped(session);
    }
    sendingStops.delete(session);
  }

  return {
    store,
    async startSharing(groupId, hours) {
      const { position, failure } = await location.getPosition();
      if (!position) return failure;
      const { shareUntil } = await readData(
        api.PUT("/groups/{id}/sharing", { params: { path: { id: groupId } }, body: { hours } }),
      );
      const expiresAtMs = Date.now() + hours * MS_PER_HOUR;
      const session: SharingSession = { groupId, shareUntil, expiresAtMs, status: "active" };
      positionReadAtMs = Date.now();
      store.setState({ locationFailure: null });
      saveSession(session);
      await sendPosition(session, position);
      return null;
    },
    stopSharing({ groupId, shareUntil }) {
      // The session may be another phone's, so its end on this clock is unknown.
      const expiresAtMs = Date.now() + Math.max(...SHARING_HOURS) * MS_PER_HOUR;
      const session: SharingSession = { groupId, shareUntil, expiresAtMs, status: "stopping" };
      saveSession(session);
      void sendStop(session);
    },
    async synchronize() {
      const { sessions } = store.getState();
      const currentSessions = sessions.filter(({ expiresAtMs }) => expiresAtMs > Date.now());
      if (currentSessions.length < sessions.length) store.setState({ sessions: currentSessions });
      await Promise.all([sendDuePositions(), ...listSessions("stopping").map(sendStop)]);
    },
  };
}
