import { questionSchema } from '@expense-tracker/domain';
import type { FastifyInstance } from 'fastify';

import { runAsUser, writeAsUser } from '../../database/scope';
import type { Dependencies } from '../../dependencies';
import { getDeviceSettings } from '../../http/device-settings';
import { askQuestion } from './assistant-service';
import { deleteMessages, listMessages } from './thread-repository';

export function registerAssistantRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  app.post('/ask', { config: { access: 'model' } }, (request) => {
    const { question } = questionSchema.validateSync(request.body);
    return askQuestion(dependencies, request.session.userId, question, getDeviceSettings(request));
  });

  app.get('/assistant/messages', async (request) => ({
    messages: await runAsUser(dependencies.database, request.session.userId, listMessages),
  }));

  app.delete('/assistant/messages', async (request, reply) => {
    await writeAsUser(dependencies.database, request.session.userId, deleteMessages);
    return reply.status(204).send();
  });
}
