import { deliverMessage, getChatTopic } from './chatChannel.js';
import { broadcastFrame, CLOSE_CODES, closeConnections } from './connections.js';
import { deliverNotification, getPushTopic } from './pushChannel.js';

/** Returns a function that applies a published event to the connections of this process. */
export function createEventDispatcher({ database, logger }, registry) {
  const lastTaskByTopic = new Map();

  async function runTask(topic, task) {
    const connections = registry.listByTopic(topic);
    if (connections.length === 0) {
      return;
    }
    try {
      await task(connections);
    } catch (error) {
      // Delivering the next event would leave a gap. On reconnecting, a client fetches both.
      logger.error({ err: error }, 'Delivery to sockets failed');
      closeConnections(connections, CLOSE_CODES.reconnect);
    }
  }

  /** Runs `task(connections)` after the topic's earlier tasks, so frames keep the commit order. */
  async function enqueueTask(topic, task) {
    const previousTask = lastTaskByTopic.get(topic) ?? Promise.resolve();
    const currentTask = previousTask.then(() => runTask(topic, task));
    lastTaskByTopic.set(topic, currentTask);
    await currentTask;
    if (lastTaskByTopic.get(topic) === currentTask) {
      lastTaskByTopic.delete(topic);
    }
  }

  function enqueueChatFrame(frame) {
    enqueueTask(getChatTopic(frame.rideId), connections => broadcastFrame(connections, frame));
  }

  const handlerByType = {
    messageCreated: event =>
      enqueueTask(getChatTopic(event.rideId), connections =>
        deliverMessage(database, connections, event),
      ),
    notificationCreated: event =>
      enqueueTask(getPushTopic(event.userId), connections =>
        deliverNotification(database, connections, event),
      ),
    subjectChanged: ({ userId, subjectType, subjectId }) =>
      enqueueTask(getPushTopic(userId), connections =>
        broadcastFrame(connections, { type: 'changed', subjectType, subjectId }),
      ),
    messageRemoved: ({ rideId, messageId }) =>
      enqueueChatFrame({ type: 'removed', rideId, id: messageId }),
    rideCancelled: ({ rideId }) =>
      enqueueChatFrame({ type: 'readOnly', rideId, code: 'CHAT_CANCELLED' }),
    participantRemoved: ({ rideId, userId }) =>
      closeConnections(
        registry
          .listByTopic(getChatTopic(rideId))
          .filter(connection => connection.userId === userId),
        CLOSE_CODES.forbidden,
      ),
    sessionRevoked: ({ sessionId }) =>
      closeConnections(registry.listBySession(sessionId), CLOSE_CODES.unauthenticated),
    accountClosed: ({ userId }) =>
      closeConnections(registry.listByUser(userId), CLOSE_CODES.unauthenticated),
  };

  // During a rolling deployment, a newer process may publish a type that this one lacks.
  return event => handlerByType[event.type]?.(event);
}
