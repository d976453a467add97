import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Badge, Plate } from "../../components/Badge";
import { Drawer } from "../../components/Drawer";
import { FilterChips } from "../../components/Filters";
import { QueryContent } from "../../components/States";
import { buildClaimQuery } from "./claimQuery";
import { DocumentsPanel } from "./DocumentsPanel";
import { ClaimStatusBadge, type Claim } from "./labels";
import { MessagesPanel } from "./MessagesPanel";
import { NotesPanel } from "./NotesPanel";
import { OverviewPanel } from "./OverviewPanel";

function ClaimPanels({ claim }: { claim: Claim }): ReactElement {
  const reviewCount = claim.documents.filter(({ status }) => status === "submitted").length;
  const panelLabels = {
    overview: "Overview",
    documents: reviewCount > 0 && claim.isAcceptingDocuments ? `Documents · ${reviewCount} to review` : "Documents",
    messages: claim.unreadMessageCount > 0 ? `Messages · ${claim.unreadMessageCount} unread` : "Messages",
    notes: claim.notes.length > 0 ? `Internal notes · ${claim.notes.length}` : "Internal notes",
  };
  const [panel, setPanel] = useState<keyof typeof panelLabels>("overview");

  // Hidden panels stay mounted, so that their forms keep typed text.
  return (
    <>
      <div className="row">
        <FilterChips label="Claim sections" options={panelLabels} value={panel} onChange={(value) => setPanel(value)} />
      </div>
      <div className="claim-panel" hidden={panel !== "overview"}>
        <OverviewPanel claim={claim} />
      </div>
      <div className="claim-panel" hidden={panel !== "documents"}>
        <DocumentsPanel claim={claim} />
      </div>
      <div className="claim-panel" hidden={panel !== "messages"}>
        <MessagesPanel claim={claim} isVisible={panel === "messages"} />
      </div>
      <div className="claim-panel" hidden={panel !== "notes"}>
        <NotesPanel claim={claim} />
      </div>
    </>
  );
}

export function ClaimDrawer({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const query = useQuery(buildClaimQuery(id));
  const claim = query.data;

  return (
    <Drawer
      isWide
      title={claim?.claimNumber ?? "Claim"}
      subtitle={
        claim && (
          <>
            <span>{claim.claimantName}</span>
            <Plate plate={claim.plate} />
            <ClaimStatusBadge status={claim.status} />
            {claim.viaApp && <Badge tone="warning">Priority</Badge>}
          </>
        )
      }
      onClose={onClose}
    >
      <QueryContent query={query}>{(loadedClaim) => <ClaimPanels claim={loadedClaim} />}</QueryContent>
    </Drawer>
  );
}
