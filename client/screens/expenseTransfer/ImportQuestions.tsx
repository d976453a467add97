import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/Card";
import { ChoiceChips, type Choice } from "@/components/Choices";
import { Field } from "@/components/Field";
import { Stack } from "@/components/Stack";
import { useFormat } from "@/hooks/useFormat";
import { parseDateCell } from "@/lib/import/dateCells";
import type { ImportAnswers, ImportQuestion } from "@/lib/import/types";

const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
const UNITS = { distanceUnit: ["kilometer", "mile"], volumeUnit: ["liter", "usGallon", "ukGallon"] } as const;

interface ImportQuestionsProps {
  questions: ImportQuestion[];
  answers: ImportAnswers;
  onChange(answers: ImportAnswers): void;
}

export function ImportQuestions({ questions, answers, onChange }: ImportQuestionsProps): ReactElement | null {
  const { t } = useTranslation("expenseTransfer");
  const { formatDate } = useFormat();
  if (questions.length === 0) return null;

  function listChoices({ name, example }: ImportQuestion): Choice<string>[] {
    if (name !== "dateOrder") return UNITS[name].map((unit) => ({ value: unit, label: t(`questions.${unit}`) }));
    return DATE_ORDERS.flatMap((order) => {
      const date = parseDateCell(example, order);
      return date ? { value: order, label: formatDate(date) } : [];
    });
  }

  return (
    <Section title={t("questions.title")}>
      <Stack gap="lg">
        {questions.map((question) => (
          <Field key={question.name} label={t(`questions.${question.name}`, { example: question.example })}>
            <ChoiceChips
              choices={listChoices(question)}
              value={answers[question.name]}
              onChange={(answer) => onChange({ ...answers, [question.name]: answer })}
            />
          </Field>
        ))}
      </Stack>
    </Section>
  );
}
