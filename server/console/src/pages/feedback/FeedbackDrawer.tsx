import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { api, readData } from "../../api/client";
import { DetailList, Drawer, DrawerSection } from "../../components/Drawer";
import { PhoneLink } from "../../components/PhoneLink";
import { QueryContent } from "../../components/States";
import { formatDateTime } from "../../format";

export function FeedbackDrawer({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const query = useQuery({
    queryKey: ["feedbackEntry", id],
    queryFn: () => readData(api.GET("/staff/feedback/{id}", { params: { path: { id } } })),
  });

  return (
    <Drawer
      title={query.data?.subject ?? "Feedback"}
      subtitle={query.data && formatDateTime(query.data.createdAt)}
      onClose={onClose}
    >
      <QueryContent query={query}>
        {({ subject, text, sender }) => (
          <>
            <DrawerSection title="Message">
              <p className="user-text">{text}</p>
            </DrawerSection>
            <DrawerSection title="From">
              <DetailList
                details={{
                  Name: sender.name,
                  "E-mail": (
                    <a href={`mailto:${sender.email}?subject=${encodeURIComponent(`Re: ${subject}`)}`}>
                      {sender.email}
                    </a>
                  ),
                  Phone: <PhoneLink phone={sender.phone} />,
                }}
              />
            </DrawerSection>
          </>
        )}
      </QueryContent>
    </Drawer>
  );
}
