import type { Generated } from 'kysely';

export interface MessageTables {
  conversation: {
    id: Generated<string>;
    orgId: string;
    educatorId: string;
    parentId: string;
    childId: string;
    messageCount: Generated<number>;
    lastMessageAt: Date | null;
  };
  message: {
    id: string;
    orgId: string;
    conversationId: string;
    sequenceNumber: number;
    senderId: string;
    text: string;
    sentAt: Date;
    readAt: Date | null;
  };
}
