import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Form, TextAreaField } from "../../components/Form";
import { formatDateTime } from "../../format";
import type { Claim } from "./labels";

export function NotesPanel({ claim }: { claim: Claim }): ReactElement {
  const addNote = useMutation({
    mutationFn: (body: string) =>
      readData(api.POST("/staff/claims/{id}/notes", { params: { path: { id: claim.id } }, body: { body } })),
  });

  return (
    <>
      {claim.notes.length > 0 && (
        <ol className="stack claim-list" aria-label="Internal notes">
          {claim.notes.map(({ id, body, staffName, createdAt }) => (
            <li key={id} className="card">
              <p className="user-text">{body}</p>
              <small>
                {staffName} · {formatDateTime(createdAt)}
              </small>
            </li>
          ))}
        </ol>
      )}
      <div className="card">
        <Form submitLabel="Add note" onSubmit={({ getText }) => addNote.mutateAsync(getText("body"))}>
          <TextAreaField label="New note" name="body" required maxLength={2000} hint="Only staff see internal notes." />
        </Form>
      </div>
    </>
  );
}
