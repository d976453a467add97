import type { ReactElement } from "react";
import { useSignIn } from "../api/session";
import { Brand } from "../components/Brand";
import { Form, TextField } from "../components/Form";

export function SignInPage(): ReactElement {
  const signIn = useSignIn();
  return (
    <main className="sign-in">
      <div className="card stack">
        <Brand />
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
