import { screen } from "@testing-library/react-native";
import { ASSISTANCE_PHONE } from "./support/FakePhone";
import { createPhone, fillField, launchApp, pressControl, setTime, setUpServer } from "./support/harness";

const server = setUpServer();
const password = "correct horse battery";

async function signInByPassword(email: string, typedPassword = password) {
  await fillField("E-mail", email);
  await fillField("Password", typedPassword);
  await pressControl("Sign in");
}

/** Starts the flow that `controlLabel` opens, and returns the e-mailed code. */
async function requestCode(controlLabel: string, email: string) {
  await launchApp(createPhone(server));
  await fillField("E-mail", email);
  await pressControl(controlLabel);
  await pressControl("Send code");
  await screen.findByText("Check your e-mail");
  return server.call("readEmailedCode", email);
}

describe("password", () => {
  it("signs in, and stays signed in after a restart", async () => {
    const { email } = await server.call("createDriver", { password });
    const phone = createPhone(server);
    await launchApp(phone);
    await signInByPassword(email);
    await screen.findByText("Add your car");

    await launchApp(phone);

    expect(await screen.findByText("Ayu")).toBeOnTheScreen();
  });

  it("explains a wrong password and keeps the address", async () => {
    await launchApp(createPhone(server));

    await signInByPassword("nobody@example.test");

    expect(await screen.findByText(/^The e-mail or password is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("nobody@example.test");
  });

  it("is reset with a code", async () => {
    const { email } = await server.call("createDriver");

    await fillField("6-digit code", await requestCode("Forgot password?", email));
    await fillField("New password", password);
    await pressControl("Save and sign in");

    expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  });
});

describe("code", () => {
  it("signs in as soon as a code is pasted, even with a space", async () => {
    const { email } = await server.call("createDriver");
    const code = await requestCode("Sign in with a code", email);

    await fillField("6-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  });

  it("is replaced by a resend after it has expired", async () => {
    const { email } = await server.call("createDriver");
    const expiredCode = await requestCode("Sign in with a code", email);
    await setTime(server, new Date(Date.now() + 11 * 60_000));
    await fillField("6-digit code", expiredCode);
    await screen.findByText(/^This code is wrong or has expired/);

    await pressControl("Send a new code");
    await screen.findByText(/^Sent\./);
    await fillField("6-digit code", await server.call("readEmailedCode", email));

    expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  });
});

describe("sign-up", () => {
  async function submitDetails(email: string, phone: string) {
    await fillField("6-digit code", await requestCode("Create account", email));
    await fillField("Full name", "Sari Dewi");
    await fillField("Phone number", phone);
    await fillField("Password", password);
    await pressControl("Create account");
  }

  it("creates an account and opens Home", async () => {
    await submitDetails("sari@example.test", "0812-3456-7890");

    expect(await screen.findByText("Sari")).toBeOnTheScreen();
  });

  it("shows the server's refusal of a phone number under that field", async () => {
    await submitDetails("dewi@example.test", "0812");

    expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  });
});

describe("Sign in screen", () => {
  it("calls assistance with no network", async () => {
    const phone = createPhone(server);
    phone.setOnline(false);
    await launchApp(phone);

    await pressControl("Call assistance");

    expect(phone.openedUrls).toEqual([`tel:${ASSISTANCE_PHONE}`]);
  });

  it("switches to Indonesian", async () => {
    await launchApp(createPhone(server));

    await pressControl("Indonesia");

    expect(await screen.findByText("Lupa kata sandi?")).toBeOnTheScreen();
  });

  it("returns with an explanation after a 401", async () => {
    const { id } = await server.call("createDriver");
    const phone = createPhone(server, { id, accessToken: "revoked" });

    await launchApp(phone);

    expect(await screen.findByText(/^Sign in again to continue/)).toBeOnTheScreen();
  });
});
