from wrenchline.core.routers import RecordRouter
from wrenchline.history.views import ObjectHistoryViewSet

router = RecordRouter()
router.register("objects", ObjectHistoryViewSet, basename="object-history")

urlpatterns = router.urls
