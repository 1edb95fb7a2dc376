from wrenchline.core.routers import RecordRouter
from wrenchline.logbook.views import LogbookViewSet

router = RecordRouter()
router.register("objects", LogbookViewSet)

urlpatterns = router.urls
