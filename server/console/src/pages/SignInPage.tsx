import type { ReactElement } from "react";
import { useSignIn } from "../api/session";
import { Form, TextField } from "../components/Form";
import logoUrl from "../logo.svg";

export function SignInPage(): ReactElement {
  const signIn = useSignIn();
  return (
    <main className="sign-in">
      <div className="card stack">
        <div className="brand">
          <img src={logoUrl} alt="" />
          <div>
            <strong>Kemudi</strong>
            <small>Staff console</small>
          </div>
        </div>
        <h1>Sign in</h1>
        <Form
          submitLabel="Sign in"
          onSubmit={({ getText, getRawText }) =>
            signIn.mutateAsync({ email: getText("email"), password: getRawText("password") })
          }
        >
          <TextField label="Work e-mail" name="email" type="email" autoComplete="username" required autoFocus />
          <TextField label="Password" name="password" type="password" autoComplete="current-password" required />
        </Form>
      </div>
    </main>
  );
}
