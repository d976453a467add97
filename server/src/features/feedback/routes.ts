import { sql } from "drizzle-orm";
import { z } from "zod";
import { definePreparedQuery } from "../../db/database";
import { defineRoute } from "../../http/route";
import { createTextSchema } from "../../http/schemas";
import { feedback } from "./tables";

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(feedback)
    .values({
      userId: sql.placeholder("userId"),
      subject: sql.placeholder("subject"),
      text: sql.placeholder("text"),
      createdAt: sql.placeholder("createdAt"),
    })
    .prepare("insert_feedback"),
);

export const feedbackRoutes = [
  defineRoute({
    operationId: "sendFeedback",
    method: "post",
    path: "/feedback",
    access: "driver",
    body: z.object({ subject: createTextSchema(120), text: createTextSchema(4000) }),
    async handle({ db, now, userId, body }) {
      await getInsertQuery(db).execute({ ...body, userId, createdAt: now });
    },
  }),
];
