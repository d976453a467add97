import { useMutation } from "@tanstack/react-query";
import { useState, type ChangeEvent, type ReactElement } from "react";
import { Download } from "react-feather";
import { api, readData, type Schemas } from "../../api/client";
import { describeError, describeFieldErrors } from "../../api/errors";
import { Button } from "../../components/Button";
import { Drawer, DrawerSection } from "../../components/Drawer";
import { TextField } from "../../components/Form";
import { Notice } from "../../components/Notice";
import { formatRowCount, ImportReport } from "./ImportReport";

const MAX_FILE_MEGABYTES = 50;

type ImportPath = "/staff/policy-imports" | "/staff/policy-imports/preview";

function uploadFile(path: ImportPath, file: File): Promise<Schemas["PolicyImportReport"]> {
  return readData(api.POST(path, { body: "", bodySerializer: () => file, headers: { "Content-Type": "text/csv" } }));
}

export function ImportDrawer({ onClose }: { onClose(): void }): ReactElement {
  const [isTooLarge, setIsTooLarge] = useState(false);
  const preview = useMutation({ mutationFn: (file: File) => uploadFile("/staff/policy-imports/preview", file) });
  const importing = useMutation({ mutationFn: (file: File) => uploadFile("/staff/policy-imports", file) });
  const report = importing.data ?? preview.data;
  const error = preview.error ?? importing.error;
  const writtenCount = report ? report.counts.added + report.counts.changed : 0;

  function previewFile(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    const exceedsLimit = file !== undefined && file.size > MAX_FILE_MEGABYTES * 1_000_000;
    preview.reset();
    importing.reset();
    setIsTooLarge(exceedsLimit);
    if (file && !exceedsLimit) preview.mutate(file);
  }

  return (
    <Drawer title="Import policies" isWide onClose={onClose}>
      <DrawerSection title="File">
        <p>
          One row is one period of a policy, with dates as 31/12/2027. A known number with a new start date is a
          renewal. Policies that the file omits stay as they are.
        </p>
        <TextField
          label="CSV file"
          name="file"
          type="file"
          className="import-file"
          accept=".csv,.txt,text/csv"
          hint={`Up to ${MAX_FILE_MEGABYTES} MB, enough for 200,000 policies. You see a preview before anything is saved.`}
          disabled={importing.isPending}
          // Clearing the value lets staff choose the same file again after correcting it.
          onClick={(event) => (event.currentTarget.value = "")}
          onChange={previewFile}
        />
        <div className="row">
          <a className="button secondary" href="/staff/policy-imports/template" download>
            <Download size={16} aria-hidden />
            Download template
          </a>
        </div>
      </DrawerSection>
      {isTooLarge && <Notice tone="danger">This file is larger than {MAX_FILE_MEGABYTES} MB. Split it.</Notice>}
      {error && <Notice tone="danger">{describeFieldErrors(error).file ?? describeError(error)}</Notice>}
      {preview.isPending && <Notice>Checking the file. A large one takes about 15 seconds.</Notice>}
      {importing.isPending && <Notice>Importing. A large file takes about 30 seconds.</Notice>}
      {importing.isSuccess && <Notice tone="success">Import finished: {formatRowCount(writtenCount)} saved.</Notice>}
      {preview.isSuccess && !importing.isSuccess && (
        <div className="row">
          <Button
            variant="primary"
            disabled={writtenCount === 0}
            isBusy={importing.isPending}
            onClick={() => importing.mutate(preview.variables)}
          >
            {writtenCount === 0 ? "Nothing to import" : `Import ${formatRowCount(writtenCount)}`}
          </Button>
          <small>Nothing has been saved yet. Rejected rows are skipped.</small>
        </div>
      )}
      {report && <ImportReport report={report} />}
    </Drawer>
  );
}
