import { screen } from "@testing-library/react-native";
import {
  createPhone,
  fillField,
  launchApp,
  pressControl,
  setUpServer,
  waitForPushSubscription,
} from "./support/harness";

const server = setUpServer();
const MARKUP = `<script>"Bandung"</script> 'Kota'`;

async function fillQuoteForm() {
  const driver = await server.call("createPolicyholder");
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await screen.findByText("Ayu");
  await pressControl("Quote");
  await fillField("Sum insured", "150.000.000");
  await fillField("City", MARKUP);
  return { driver, phone };
}

async function openQuote(values: { premiumOffer?: number } = {}) {
  const driver = await server.call("createPolicyholder");
  const quote = await server.call("createQuote", { userId: driver.id, vehicleId: driver.vehicle.id, ...values });
  const phone = createPhone(server, driver);
  await launchApp(phone);
  await waitForPushSubscription(phone);
  await pressControl("Quote");
  await pressControl("My quotes");
  await pressControl(/^Toyota Avanza, /);
  return quote;
}

it("shows the regulator's range while the driver types", async () => {
  await fillQuoteForm();

  expect(await screen.findByText("Rp3,705,000 – Rp4,080,000")).toBeOnTheScreen();
});

it("shows a submitted request as Sent, with its city as typed", async () => {
  await fillQuoteForm();

  await pressControl("Send request");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(screen.getByText(MARKUP)).toBeOnTheScreen();
});

it("shows the server's refusal of a phone number under its field", async () => {
  await fillQuoteForm();
  await fillField("Phone number", "12");

  await pressControl("Send request");

  expect(await screen.findByText(/Enter a phone number/)).toBeOnTheScreen();
});

it("gives one quote when the response is lost and the driver sends again", async () => {
  const { driver, phone } = await fillQuoteForm();
  phone.interceptRequest = (_url, _init, send) => send().then(() => Promise.reject(new TypeError("Connection lost")));
  await pressControl("Send request");
  await screen.findByLabelText("Send again");
  phone.interceptRequest = (_url, _init, send) => send();

  await pressControl("Send again");

  await screen.findByText("Sent");
  expect((await server.requestAs(driver, "GET", "/quotes")).items).toHaveLength(1);
});

it("shows an offer as soon as staff make it", async () => {
  const quote = await openQuote();

  await server.requestAs(await server.call("createStaff"), "POST", `/staff/quotes/${quote.id}/transitions`, {
    state: "offered",
    version: quote.version,
    premiumOffer: 3_900_000,
  });

  expect(await screen.findByText("Rp3,900,000")).toBeOnTheScreen();
});

it("confirms the call after Contact me", async () => {
  await openQuote({ premiumOffer: 3_900_000 });

  await pressControl("Contact me");

  expect(await screen.findByText(/We'll call you on/)).toBeOnTheScreen();
});

it("closes the quote after No thanks", async () => {
  await openQuote({ premiumOffer: 3_900_000 });

  await pressControl("No thanks");
  await pressControl("Decline offer");

  expect(await screen.findByText(/this quote is closed/)).toBeOnTheScreen();
});
