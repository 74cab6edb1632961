import { AsyncLocalStorage } from 'node:async_hooks';

import { renderAsync } from '@resvg/resvg-js';
import type { Category } from '@thereby/contract';
import { Router } from 'express';

import { drawScene, isSceneName, listSceneNames } from './scenes';

/** Serves the drawn scenes as PNG, since React Native's Image cannot show SVG. */
export class PhotoServer {
  // A browser and a phone reach this server by different host names.
  private readonly requestOrigin = new AsyncLocalStorage<string>();

  /** Absolute URLs on the origin of the request that is being handled. */
  getPhotoUrls(category: Category, seed: string): string[] {
    const origin = this.requestOrigin.getStore();
    return listSceneNames(category).map((scene) => `${origin}/photos/${seed}/${scene}.png`);
  }

  createMiddleware(): Router {
    return Router()
      .use((request, _response, next) => {
        this.requestOrigin.run(`${request.protocol}://${request.host}`, next);
      })
      .get('/photos/:seed/:scene.png', async ({ params: { scene, seed } }, response, next) => {
        if (!isSceneName(scene)) return next();
        const image = await renderAsync(drawScene(scene, seed), {
          font: { loadSystemFonts: false },
        });
        response
          .type('png')
          .set('Cross-Origin-Resource-Policy', 'cross-origin')
          .send(image.asPng());
      });
  }
}
