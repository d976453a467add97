import { tz } from "@date-fns/tz";
import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns";
import { useState, type ReactElement, type ReactNode } from "react";
import type { operations } from "../../api/schema";
import { Form, SelectField, TextAreaField, TextField, type FormValues } from "../../components/Form";
import { Notice } from "../../components/Notice";
import { useToast } from "../../components/Toast";
import { ImageField } from "./ImageField";
import { STATUS_LABELS, type ContentItem, type ContentKind } from "./labels";

export type ContentInput = Omit<operations["updateContent"]["requestBody"]["content"]["application/json"], "version">;
type Publication = ContentInput["publication"];

const INITIAL_PUBLICATIONS: Record<ContentItem["status"], Publication> = {
  draft: "draft",
  scheduled: "scheduled",
  published: "now",
  expired: "now",
};

const SUBMIT_LABELS: Record<Publication, string> = { draft: "Save draft", now: "Publish", scheduled: "Schedule" };

const ERROR_MESSAGES = {
  schedule_not_future: "Choose a publishing time in the future.",
  expiry_before_publishing: "Choose an expiry after the publishing time.",
  version_conflict:
    "A colleague changed this item. Copy your text, then close and reopen the item to see their version.",
  id_conflict: "An earlier attempt was saved. Close this panel and edit the item from the list.",
  photo_missing: "The image has expired. Choose it again.",
};

function formatWibInput(instant: string | null | undefined): string {
  return instant ? format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz("Asia/Jakarta") }) : "";
}

function parseWibInput(text: string): string | null {
  return text ? `${text}:00+07:00` : null;
}

function EventFields({ item }: { item?: ContentItem }): ReactElement {
  return (
    <div className="columns">
      <TextField label="Event date" name="event.date" type="date" required defaultValue={item?.eventDate ?? ""} />
      <TextField label="City" name="event.city" required maxLength={80} defaultValue={item?.city ?? ""} />
      <TextField label="Venue" name="event.venue" required maxLength={120} defaultValue={item?.venue ?? ""} />
    </div>
  );
}

interface ContentFormProps {
  kind: ContentKind;
  item?: ContentItem;
  actions?: ReactNode;
  saveItem(input: ContentInput): Promise<ContentItem>;
  onSaved(): void;
}

export function ContentForm({ kind, item, actions, saveItem, onSaved }: ContentFormProps): ReactElement {
  const showToast = useToast();
  const initialPublication = INITIAL_PUBLICATIONS[item?.status ?? "draft"];
  const [publication, setPublication] = useState(initialPublication);
  const [imageId, setImageId] = useState(item?.imageId ?? null);
  const wasPublished = initialPublication === "now";
  const isStillPublished = wasPublished && publication === "now";
  const saveMutation = useMutation({
    mutationFn: saveItem,
    onSuccess: ({ status, title }) => {
      showToast(`${STATUS_LABELS[status]}: ${title}`);
      onSaved();
    },
  });

  const readInput = ({ getText }: FormValues): ContentInput => ({
    title: getText("title"),
    body: getText("body"),
    imageId,
    publication,
    scheduledAt: parseWibInput(getText("scheduledAt")),
    expiresAt: parseWibInput(getText("expiresAt")),
    event:
      kind === "event"
        ? { date: getText("event.date"), city: getText("event.city"), venue: getText("event.venue") }
        : null,
  });

  return (
    <Form
      submitLabel={isStillPublished ? "Save changes" : SUBMIT_LABELS[publication]}
      errorMessages={ERROR_MESSAGES}
      actions={actions}
      onSubmit={(values) => saveMutation.mutateAsync(readInput(values))}
    >
      <TextField label="Title" name="title" required maxLength={120} defaultValue={item?.title} />
      {kind === "event" && <EventFields item={item} />}
      <TextAreaField
        label="Body"
        name="body"
        hint="Plain text. Line breaks are kept, and HTML is shown as typed."
        required
        rows={8}
        maxLength={10_000}
        defaultValue={item?.body}
      />
      <ImageField imageId={imageId} onChange={setImageId} />
      <div className="columns">
        <SelectField
          label="Publishing"
          name="publication"
          options={{ draft: "Draft (hidden)", now: wasPublished ? "Published" : "Now", scheduled: "At a set time" }}
          value={publication}
          onChange={(event) => setPublication(event.target.value as Publication)}
        />
        {publication === "scheduled" && (
          <TextField
            label="Publish at (WIB)"
            name="scheduledAt"
            type="datetime-local"
            required
            defaultValue={item?.status === "scheduled" ? formatWibInput(item.publishedAt) : ""}
          />
        )}
        <TextField
          label="Expires (WIB, optional)"
          name="expiresAt"
          type="datetime-local"
          defaultValue={formatWibInput(item?.expiresAt)}
        />
      </div>
      {kind === "message" && publication !== "draft" && !isStillPublished && (
        <Notice>Drivers get a notification when this message is published.</Notice>
      )}
    </Form>
  );
}
