import type { Context } from "../../src/http/route";
import type { SampleAccounts } from "./accounts";

export async function insertSampleContent(_context: Context, _accounts: SampleAccounts): Promise<void> {}
