from wrenchline.core.routers import RecordRouter
from wrenchline.presets.views import PrinterViewSet, RecipientGroupViewSet

router = RecordRouter()
router.register("recipients", RecipientGroupViewSet)
router.register("printers", PrinterViewSet)

urlpatterns = router.urls
