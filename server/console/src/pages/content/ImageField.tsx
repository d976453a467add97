import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, type ChangeEvent, type ReactElement } from "react";
import { api, readData } from "../../api/client";
import { Button } from "../../components/Button";
import { TextField } from "../../components/Form";
import { ErrorNotice } from "../../components/Notice";

async function uploadImage(file: File): Promise<string> {
  const id = crypto.randomUUID();
  // The generated type of a binary body is a string, so the serializer supplies the file.
  await readData(
    api.PUT("/staff/photos/{id}", {
      params: { path: { id } },
      headers: { "Content-Type": file.type },
      body: file.name,
      bodySerializer: () => file,
    }),
  );
  return id;
}

interface ImageFieldProps {
  imageId: string | null;
  onChange(imageId: string | null): void;
}

export function ImageField({ imageId, onChange }: ImageFieldProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const { mutate, isPending, error } = useMutation({ mutationFn: uploadImage, onSuccess: (id) => onChange(id) });

  // An invalid control blocks the form's submission, which would otherwise omit the image.
  useEffect(() => inputRef.current?.setCustomValidity(isPending ? "Wait for the upload to finish." : ""), [isPending]);

  function uploadSelection(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) mutate(file);
  }

  function removeImage(): void {
    if (inputRef.current) inputRef.current.value = "";
    onChange(null);
  }

  return (
    <>
      <TextField
        ref={inputRef}
        className="content-image-input"
        label={imageId ? "Replace image" : "Image (optional)"}
        name="imageId"
        hint={isPending ? "Uploading…" : "JPEG, PNG or WebP, up to 10 MB. The app crops it to 16:9."}
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={uploadSelection}
      />
      <ErrorNotice error={error} />
      {imageId && (
        <div className="row">
          <img className="content-image" src={`/staff/photos/${imageId}`} alt="Preview" />
          <Button onClick={removeImage}>Remove image</Button>
        </div>
      )}
    </>
  );
}
