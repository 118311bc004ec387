import correctionSource from '../../assets/videos/correction.mp4';
import correctionPoster from '../../assets/videos/correctionPoster.jpg';
import laserAdjustmentSource from '../../assets/videos/laserAdjustment.mp4';
import laserAdjustmentPoster from '../../assets/videos/laserAdjustmentPoster.jpg';
import measurementSource from '../../assets/videos/measurement.mp4';
import measurementPoster from '../../assets/videos/measurementPoster.jpg';
import setupSource from '../../assets/videos/setup.mp4';
import setupPoster from '../../assets/videos/setupPoster.jpg';
import { VIDEO_SIZE, type VideoId } from '../../services/guide/videos';

export const VIDEO_ASPECT_RATIO = VIDEO_SIZE.width / VIDEO_SIZE.height;

/** The output of `npm run render:videos`. */
export const VIDEO_ASSETS: Record<VideoId, { source: number; poster: number }> = {
  setup: { source: setupSource, poster: setupPoster },
  laserAdjustment: { source: laserAdjustmentSource, poster: laserAdjustmentPoster },
  measurement: { source: measurementSource, poster: measurementPoster },
  correction: { source: correctionSource, poster: correctionPoster },
};
