import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../../http/route";
import { buildVersionReservation } from "./versions";

/** Defines `versioned`: the rows of the `changed` table expression, each with a new version of its user. */
const VERSIONED_ROWS = sql`
  reserved as (${buildVersionReservation(sql`select user_id, count(*) from changed group by user_id`)}),
  versioned as (
    select changed.*, reserved.version + 1 - row_number() over (partition by user_id) as version
    from changed join reserved using (user_id)
  )`;

function buildUnlinkedDeletion(policyIds: SQL): SQL {
  return sql`
    with changed as (
      select reminders.user_id, reminders.id
      from reminders left join policies on policies.id = reminders.policy_id
      where reminders.policy_id = any(${policyIds}) and policies.user_id is distinct from reminders.user_id
    ), ${VERSIONED_ROWS}, deleted as (
      delete from reminders using versioned
      where reminders.user_id = versioned.user_id and reminders.id = versioned.id
      returning reminders.user_id, reminders.id, reminders.updated_at, versioned.version
    )
    insert into tombstones (user_id, kind, id, updated_at, version)
    select user_id, 'reminder', id, updated_at, version from deleted`;
}

/** An update keeps `updated_at`, so that a title or notice days that a phone changed meanwhile are not superseded. */
function buildLinkedUpsert(policyIds: SQL, now: Date): SQL {
  return sql`
    with changed as (
      select policies.user_id, policies.id, latest.end_date,
        case users.language when 'id' then 'Polis asuransi ' else 'Insurance policy ' end || policies.plate as title
      from policies
      join users on users.id = policies.user_id
      cross join lateral (select max(end_date) as end_date from policy_periods where policy_id = policies.id) as latest
      left join reminders on reminders.user_id = policies.user_id and reminders.policy_id = policies.id
      where policies.id = any(${policyIds}) and latest.end_date is not null
        and reminders.due_date is distinct from latest.end_date
    ), ${VERSIONED_ROWS}, removed_tombstones as (
      delete from tombstones using versioned
      where tombstones.user_id = versioned.user_id and kind = 'reminder' and tombstones.id = versioned.id
    )
    insert into reminders
      (user_id, id, policy_id, type, title, due_date, anchor_day, notice_days, repeat_months, updated_at, version)
    select user_id, id, id, 'insurance', title, end_date, extract(day from end_date), '{30,7,1}', 12,
      ${now.getTime()}::bigint, version
    from versioned
    on conflict (user_id, id) do update set
      policy_id = excluded.policy_id, due_date = excluded.due_date, anchor_day = excluded.anchor_day,
      version = excluded.version`;
}

/**
 * Gives each linked policy one insurance reminder on its latest end date, and removes that of a policy which its user
 * no longer has. Call this in the transaction that links, unlinks or renews the policies, after that write.
 */
export async function updatePolicyReminders(
  { db, now }: Pick<Context, "db" | "now">,
  policyIds: string[],
): Promise<void> {
  if (policyIds.length === 0) return;
  const idArray = sql`${sql.param(policyIds)}::uuid[]`;
  await db.execute(buildUnlinkedDeletion(idArray));
  await db.execute(buildLinkedUpsert(idArray, now));
}
