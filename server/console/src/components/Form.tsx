import {
  createContext,
  use,
  useId,
  useState,
  type ComponentProps,
  type FormEvent,
  type ReactElement,
  type ReactNode,
} from "react";
import { describeFieldErrors, type ErrorMessages } from "../api/errors";
import { Button } from "./Button";
import { ErrorNotice } from "./Notice";

const FieldErrorsContext = createContext<Record<string, string>>({});

export interface FormValues {
  getText(name: string): string;
  /** Unlike `getText`, this keeps leading and trailing spaces. */
  getRawText(name: string): string;
  getList(name: string): string[];
}

interface FormProps {
  submitLabel: string;
  isDestructive?: boolean;
  errorMessages?: ErrorMessages;
  /** Further buttons, beside the submit button. */
  actions?: ReactNode;
  /** If it rejects, the form shows the error and keeps its input. If it resolves, the form resets. */
  onSubmit(values: FormValues): Promise<unknown>;
  children?: ReactNode;
}

/** A field shows the server's error when its `name` equals the request's property. */
export function Form({
  submitLabel,
  isDestructive,
  errorMessages,
  actions,
  onSubmit,
  children,
}: FormProps): ReactElement {
  const [error, setError] = useState<Error | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isDirty, setIsDirty] = useState(false);

  async function submitForm(event: FormEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault();
    const form = event.currentTarget;
    const data = new FormData(form);
    setIsSubmitting(true);
    setError(null);
    try {
      await onSubmit({
        getText: (name) => String(data.get(name) ?? "").trim(),
        getRawText: (name) => String(data.get(name) ?? ""),
        getList: (name) => data.getAll(name).map(String),
      });
      form.reset();
      setIsDirty(false);
    } catch (submitError) {
      setError(submitError as Error);
    }
    setIsSubmitting(false);
  }

  return (
    <form className="stack" data-dirty={isDirty} onChange={() => setIsDirty(true)} onSubmit={submitForm}>
      <FieldErrorsContext value={describeFieldErrors(error, errorMessages)}>{children}</FieldErrorsContext>
      <ErrorNotice error={error} messages={errorMessages} />
      <div className="row">
        <Button type="submit" variant={isDestructive ? "danger" : "primary"} isBusy={isSubmitting}>
          {submitLabel}
        </Button>
        {actions}
      </div>
    </form>
  );
}

interface FieldProps {
  label: string;
  name: string;
  hint?: ReactNode;
}

interface ControlProps {
  id: string;
  name: string;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

function Field({
  label,
  name,
  hint,
  children,
}: FieldProps & { children(props: ControlProps): ReactNode }): ReactElement {
  const id = useId();
  const error = use(FieldErrorsContext)[name];
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, name, "aria-invalid": Boolean(error), "aria-describedby": `${id}-note` })}
      <small id={`${id}-note`} className={error && "field-error"}>
        {error ?? hint}
      </small>
    </div>
  );
}

export function TextField({ label, name, hint, ...props }: FieldProps & ComponentProps<"input">): ReactElement {
  return <Field {...{ label, name, hint }}>{(control) => <input {...control} {...props} />}</Field>;
}

export function TextAreaField({ label, name, hint, ...props }: FieldProps & ComponentProps<"textarea">): ReactElement {
  return <Field {...{ label, name, hint }}>{(control) => <textarea rows={3} {...control} {...props} />}</Field>;
}

export function SelectField({
  label,
  name,
  hint,
  options,
  ...props
}: FieldProps & ComponentProps<"select"> & { options: Record<string, string> }): ReactElement {
  return (
    <Field {...{ label, name, hint }}>
      {(control) => (
        <select {...control} {...props}>
          {Object.entries(options).map(([value, optionLabel]) => (
            <option key={value} value={value}>
              {optionLabel}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

export function CheckboxGroup({
  label,
  name,
  options,
  defaultValues = [],
}: FieldProps & { options: Record<string, string>; defaultValues?: string[] }): ReactElement {
  const error = use(FieldErrorsContext)[name];
  return (
    <fieldset className="field">
      <legend>{label}</legend>
      <div className="row">
        {Object.entries(options).map(([value, optionLabel]) => (
          <label key={value} className="checkbox">
            <input type="checkbox" name={name} value={value} defaultChecked={defaultValues.includes(value)} />
            {optionLabel}
          </label>
        ))}
      </div>
      <small className="field-error">{error}</small>
    </fieldset>
  );
}
