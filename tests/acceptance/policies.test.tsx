import { screen } from "@testing-library/react-native";
import {
  createPhone,
  fillField,
  launchApp,
  pressControl,
  setUpServer,
  waitForCachedText,
  waitForPushSubscription,
} from "./support/harness";

const server = setUpServer();

async function submitPolicyLink(policyNumber: string) {
  await launchApp(createPhone(server, await server.call("createDriver")));
  await pressControl("Policies");
  await pressControl("Link a policy");
  await fillField("Policy number", policyNumber);
  await fillField("Plate", "b1234kmd");
  await pressControl("Link policy");
}

it("lists a linked policy with its period and its holder as typed", async () => {
  const holderName = `<script>"Ayu"</script> O'Neil`;
  const policy = await server.call("createPolicy", { holderName, startDate: "2020-01-01", endDate: "2099-12-31" });

  await submitPolicyLink(policy.policyNumber.toLowerCase());

  expect(await screen.findByLabelText(/B 1234 KMD, Active, 1 Jan 2020 – 31 Dec 2099/)).toBeOnTheScreen();
  expect(screen.getByText(holderName)).toBeOnTheScreen();
});

it("keeps the input after a failed link", async () => {
  await submitPolicyLink("UNKNOWN-1");

  expect(await screen.findByText(/We couldn't link this policy/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("UNKNOWN-1")).toBeOnTheScreen();
});

it("shows the policy card after a cold start with no network", async () => {
  const driver = await server.call("createPolicyholder", { extensions: ["flood"] });
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await pressControl("Policies");
  await waitForCachedText(phone, driver.policy.policyNumber);
  phone.setOnline(false);

  await launchApp(phone);
  await pressControl("Policies");
  await pressControl(new RegExp(`^${driver.policy.policyNumber}`));

  for (const text of [driver.policy.policyNumber, "B 1234 KMD", "Flood", "Rp300,000", "021 555 0199"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it("removes an open policy card when staff unlink the policy", async () => {
  const driver = await server.call("createPolicyholder");
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await waitForPushSubscription(phone);
  await pressControl("Policies");
  await pressControl(new RegExp(`^${driver.policy.policyNumber}`));

  await server.requestAs(await server.call("createStaff"), "DELETE", `/staff/policies/${driver.policy.id}/link`);

  expect(await screen.findByText("This policy is no longer linked")).toBeOnTheScreen();
});
