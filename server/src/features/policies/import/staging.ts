// An import stages its rows in temporary tables, so that comparing and writing them are set operations in PostgreSQL.
import { sql } from "drizzle-orm";
import type { Database } from "../../../db/database";
import type { ChangedPolicy } from "../changes";
import type { NewPolicy } from "../schemas";
import type { ColumnName } from "./columns";

export type Outcome = "added" | "changed" | "unchanged" | "overlapping";

export type StagedRow = NewPolicy & { rowNumber: number };

export type ComparedRow = Pick<
  StagedRow,
  "rowNumber" | "policyNumber" | "holderName" | "plate" | "startDate" | "endDate"
> & {
  isNewPeriod: boolean;
  changedColumns: ColumnName[];
};

export async function createStagingTable(db: Database): Promise<void> {
  await db.execute(sql`
    create temporary table staged_rows (
      row_number integer, policy_number text, holder_name text, plate text, start_date date, end_date date,
      coverage text, sum_insured numeric(14, 2), deductible numeric(14, 2), extensions text[]
    ) on commit drop`);
}

export async function stageRows(db: Database, rows: StagedRow[]): Promise<void> {
  await db.execute(sql`
    insert into staged_rows
    select * from json_to_recordset(${JSON.stringify(rows)}) as batch(
      "rowNumber" integer, "policyNumber" text, "holderName" text, plate text, "startDate" date, "endDate" date,
      coverage text, "sumInsured" numeric, deductible numeric, extensions text[]
    )`);
}

/**
 * Creates `compared_rows`, which gives each staged row its outcome. A row is the period with its policy number and start
 * date. The holder and plate come from a policy's latest row. An overlap rejects all rows of the policy.
 */
export async function compareWithRegistry(db: Database): Promise<void> {
  await db.execute(sql`analyze staged_rows`);
  await db.execute(sql`
    create temporary table compared_rows on commit drop as
    with matched_rows as (
      select staged.*, policies.id as policy_id, periods.id as period_id,
        lead(staged.start_date) over policy_rows is null as is_latest,
        array_remove(array[
          case when lead(staged.start_date) over policy_rows is null and staged.holder_name <> policies.holder_name then 'holderName' end,
          case when lead(staged.start_date) over policy_rows is null and staged.plate <> policies.plate then 'plate' end,
          case when staged.end_date <> periods.end_date then 'endDate' end,
          case when staged.coverage <> periods.coverage then 'coverage' end,
          case when staged.sum_insured <> periods.sum_insured then 'sumInsured' end,
          case when staged.deductible <> periods.deductible then 'deductible' end,
          case when staged.extensions <> periods.extensions then 'extensions' end
        ], null) as changed_columns
      from staged_rows staged
      left join policies on policies.policy_number = staged.policy_number
      left join policy_periods periods on periods.policy_id = policies.id and periods.start_date = staged.start_date
      window policy_rows as (partition by staged.policy_number collate "C" order by staged.start_date)
    ), resulting_periods as (
      select policy_number, start_date, end_date from matched_rows
      union all
      select matched.policy_number, periods.start_date, periods.end_date
      from matched_rows matched
      join policy_periods periods on periods.policy_id = matched.policy_id
      where matched.is_latest and not exists (select from matched_rows other where other.period_id = periods.id)
    ), overlapping_policies as (
      select distinct policy_number from (
        select policy_number,
          start_date <= lag(end_date) over (partition by policy_number collate "C" order by start_date) as is_overlapping
        from resulting_periods
      ) periods
      where is_overlapping
    )
    select matched_rows.*,
      case
        when overlapping_policies.policy_number is not null then 'overlapping'
        when policy_id is null then 'added'
        when period_id is null or cardinality(changed_columns) > 0 then 'changed'
        else 'unchanged'
      end as outcome
    from matched_rows
    left join overlapping_policies using (policy_number)`);
  await db.execute(sql`analyze compared_rows`);
}

export async function countComparedRows(db: Database): Promise<Record<Outcome, number>> {
  const { rows } = await db.execute<{ outcome: Outcome; count: number }>(
    sql`select outcome, count(*)::integer from compared_rows group by outcome`,
  );
  const counts = { added: 0, changed: 0, unchanged: 0, overlapping: 0 };
  for (const { outcome, count } of rows) counts[outcome] = count;
  return counts;
}

export async function listComparedRows(db: Database, outcome: Outcome, limit: number): Promise<ComparedRow[]> {
  const { rows } = await db.execute<ComparedRow>(sql`
    select row_number as "rowNumber", policy_number as "policyNumber", holder_name as "holderName", plate,
      start_date as "startDate", end_date as "endDate", period_id is null as "isNewPeriod",
      changed_columns as "changedColumns"
    from compared_rows where outcome = ${outcome} order by row_number limit ${limit}`);
  return rows;
}

/** Locks the policies that the import changes, so that none is linked meanwhile, and returns the linked ones. */
export async function lockChangedPolicies(db: Database): Promise<ChangedPolicy[]> {
  const { rows } = await db.execute<ChangedPolicy>(sql`
    with locked as materialized (
      select id, user_id from policies
      where id in (select policy_id from compared_rows where outcome = 'changed')
      for no key update
    )
    select id, user_id as "userId" from locked where user_id is not null order by user_id`);
  return rows;
}

/** Rows are inserted in ID order, so that the indexes on IDs are written sequentially. */
export async function writeComparedRows(db: Database, now: Date): Promise<void> {
  await db.execute(sql`
    insert into policies (id, policy_number, holder_name, plate, created_at)
    select gen_random_uuid() as id, policy_number, holder_name, plate, ${now}
    from compared_rows where outcome = 'added' and is_latest
    order by id`);
  await db.execute(sql`
    update policies set holder_name = compared.holder_name, plate = compared.plate
    from compared_rows compared
    where policies.id = compared.policy_id and outcome = 'changed' and changed_columns && '{holderName, plate}'`);
  // Every search would otherwise read the unmerged entries, until the next vacuum.
  await db.execute(sql`select gin_clean_pending_list('policies_search_text_index')`);
  // With the statistics of a small table, each period's foreign key check and each search would scan all policies.
  await db.execute(sql`analyze policies`);
  await db.execute(sql`
    insert into policy_periods (policy_id, start_date, end_date, coverage, sum_insured, deductible, extensions)
    select policies.id, start_date, end_date, coverage, sum_insured, deductible, extensions
    from compared_rows join policies using (policy_number)
    where outcome in ('added', 'changed') and period_id is null
    order by policies.id`);
  await db.execute(sql`
    update policy_periods set
      end_date = compared.end_date, coverage = compared.coverage, sum_insured = compared.sum_insured,
      deductible = compared.deductible, extensions = compared.extensions
    from compared_rows compared
    where policy_periods.id = compared.period_id and outcome = 'changed'`);
}
