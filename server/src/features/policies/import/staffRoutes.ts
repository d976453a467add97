import { z } from "zod";
import { defineRoute } from "../../../http/route";
import { COLUMN_NAMES, TEMPLATE_CSV } from "./columns";
import { applyImport, previewImport } from "./service";

const columnSchema = z.enum(COLUMN_NAMES);

const importRowSchema = z
  .object({
    rowNumber: z.number(),
    policyNumber: z.string(),
    holderName: z.string(),
    plate: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    isNewPeriod: z.boolean(),
    changedColumns: z.array(columnSchema),
  })
  .meta({ id: "PolicyImportRow" });

const rejectionSchema = z
  .object({ rowNumber: z.number(), column: columnSchema, value: z.string(), code: z.string() })
  .meta({ id: "PolicyImportRejection" });

const reportSchema = z
  .object({
    counts: z.object({ added: z.number(), changed: z.number(), unchanged: z.number(), rejected: z.number() }),
    added: z.array(importRowSchema),
    changed: z.array(importRowSchema),
    rejected: z.array(rejectionSchema),
  })
  .meta({ id: "PolicyImportReport" });

const CSV_UPLOAD = {
  method: "post",
  access: "staff",
  binaryBodyType: "text/csv",
  bodyLimitBytes: 50_000_000,
  result: reportSchema,
} as const;

const getPolicyImportTemplate = defineRoute({
  operationId: "getPolicyImportTemplate",
  method: "get",
  path: "/staff/policy-imports/template",
  access: "staff",
  fileType: "text/csv",
  async handle({ response }) {
    response.attachment("kemudi-policies.csv").send(TEMPLATE_CSV);
  },
});

const previewPolicyImport = defineRoute({
  ...CSV_UPLOAD,
  operationId: "previewPolicyImport",
  path: "/staff/policy-imports/preview",
  handle: ({ db, request }) => previewImport(db, request.body),
});

const importPolicies = defineRoute({
  ...CSV_UPLOAD,
  operationId: "importPolicies",
  path: "/staff/policy-imports",
  handle: (context) => applyImport(context, context.request.body),
});

export const policyImportRoutes = [getPolicyImportTemplate, previewPolicyImport, importPolicies];
