import { useMutation, useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { api, readData } from "../../api/client";
import { ConfirmButton } from "../../components/ConfirmButton";
import { Drawer } from "../../components/Drawer";
import { FilterChips } from "../../components/Filters";
import { ErrorNotice } from "../../components/Notice";
import { QueryContent } from "../../components/States";
import { useToast } from "../../components/Toast";
import { ContentForm, type ContentInput } from "./ContentForm";
import { KIND_LABELS, StatusBadge, type ContentItem, type ContentKind } from "./labels";

interface DrawerProps {
  onClose(): void;
}

export function NewContentDrawer({ defaultKind, onClose }: DrawerProps & { defaultKind: ContentKind }): ReactElement {
  const [kind, setKind] = useState(defaultKind);
  // One ID for every attempt, so that a retry after a lost response does not notify drivers twice.
  const [id] = useState(() => crypto.randomUUID());
  const createItem = (input: ContentInput): Promise<ContentItem> =>
    readData(api.POST("/staff/content", { body: { ...input, id, kind } }));

  return (
    <Drawer title="New item" isWide onClose={onClose}>
      <div className="row">
        <FilterChips label="Type of item" options={KIND_LABELS} value={kind} onChange={setKind} />
      </div>
      <ContentForm kind={kind} saveItem={createItem} onSaved={onClose} />
    </Drawer>
  );
}

function ContentEditor({ item, onClose }: DrawerProps & { item: ContentItem }): ReactElement {
  const showToast = useToast();
  // The form edits the version that it opened with; a background refetch must not hide a conflict.
  const [openedItem] = useState(item);
  const params = { path: { id: item.id } };
  const updateItem = (input: ContentInput): Promise<ContentItem> =>
    readData(api.PUT("/staff/content/{id}", { params, body: { ...input, version: openedItem.version } }));
  const deleteMutation = useMutation({
    mutationFn: () => readData(api.DELETE("/staff/content/{id}", { params })),
    onSuccess: () => {
      showToast("Deleted");
      onClose();
    },
  });

  return (
    <>
      <ContentForm
        kind={item.kind}
        item={openedItem}
        saveItem={updateItem}
        onSaved={onClose}
        actions={
          <ConfirmButton
            label="Delete"
            question="Delete this for every driver?"
            isBusy={deleteMutation.isPending}
            onConfirm={deleteMutation.mutate}
          />
        }
      />
      <ErrorNotice error={deleteMutation.error} />
    </>
  );
}

export function EditContentDrawer({ id, onClose }: DrawerProps & { id: string }): ReactElement {
  const query = useQuery({
    queryKey: ["contentItem", id],
    queryFn: () => readData(api.GET("/staff/content/{id}", { params: { path: { id } } })),
    // The editor must open with the current version, never a cached one.
    gcTime: 0,
  });

  return (
    <Drawer
      title={query.data ? KIND_LABELS[query.data.kind] : "Content"}
      subtitle={query.data && <StatusBadge status={query.data.status} />}
      isWide
      onClose={onClose}
    >
      <QueryContent query={query}>{(item) => <ContentEditor item={item} onClose={onClose} />}</QueryContent>
    </Drawer>
  );
}
