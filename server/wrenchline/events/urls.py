from wrenchline.core.routers import RecordRouter
from wrenchline.events.views import EventViewSet

router = RecordRouter()
router.register("events", EventViewSet)

urlpatterns = router.urls
