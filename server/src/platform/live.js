import { Server } from "socket.io";

/**
 * Live events go to people, never to groups: whoever sends one asks the database who may hear it.
 */
export function createLive() {
  const io = new Server({ transports: ["websocket"], serveClient: false, maxHttpBufferSize: 4096 });

  return {
    /** `identify(token)` gives `{userId, sessionId}` or throws. */
    attach(httpServer, identify) {
      io.attach(httpServer);
      io.use((socket, next) => {
        identify(socket.handshake.auth.token).then(
          ({ userId, sessionId }) => {
            socket.data.rooms = [userId, sessionId];
            next();
          },
          (error) => next(new Error(error.code === "signed_out" ? "signed_out" : "unavailable")),
        );
      });
      io.on("connection", (socket) => socket.join(socket.data.rooms));
    },

    send(ctx, userIds, event, payload) {
      // With no rooms, socket.io would broadcast to everyone.
      if (userIds.length > 0) ctx.afterCommit(() => io.to(userIds).emit(event, payload));
    },

    /** Drops the connections of one user or one sign-in. */
    disconnect(ctx, userOrSessionId) {
      ctx.afterCommit(() => io.in(userOrSessionId).disconnectSockets(true));
    },

    close: () => io.engine?.close(),
  };
}
