package homebasis

import homebasis.database.Database
import homebasis.files.DiskFileStore
import homebasis.files.FileStore
import homebasis.mail.Mailer
import homebasis.mail.SmtpMailer
import homebasis.settings.Settings
import homebasis.settings.StartupException
import io.micronaut.context.ApplicationContext
import io.micronaut.http.server.exceptions.ServerStartupException
import io.micronaut.runtime.server.EmbeddedServer
import org.slf4j.LoggerFactory
import kotlin.concurrent.thread
import kotlin.system.exitProcess

fun main() {
    try {
        val settings = Settings(System.getenv())
        val fileStore = DiskFileStore(settings.filesDirectory)
        val database = Database(settings.database)
        val server = startServer(settings, database, fileStore, SmtpMailer(settings.smtp))
        val shutdownHook = thread(start = false) { database.use { server.applicationContext.close() } }
        Runtime.getRuntime().addShutdownHook(shutdownHook)
        LoggerFactory.getLogger("homebasis.Server").info("Listening on {}", server.uri)
    } catch (exception: StartupException) {
        System.err.println(exception.message)
        exitProcess(1)
    }
}

fun startServer(settings: Settings, database: Database, fileStore: FileStore, mailer: Mailer): EmbeddedServer {
    val context = ApplicationContext.builder()
        .deduceEnvironment(false)
        .environmentPropertySource(false)
        .eagerInitSingletons(true)
        .singletons(settings, database, fileStore, mailer)
        .properties(
            mapOf(
                "micronaut.server.host" to settings.host,
                "micronaut.server.port" to settings.port,
                "micronaut.server.cors.configurations.app.allowed-origins" to listOf(settings.publicUrl),
            ),
        )
        .start()
    // Before the first request, so that a restored backup never serves a deleted account.
    context.getBean(CleanupJob::class.java).runCleanup()
    try {
        return context.getBean(EmbeddedServer::class.java).start()
    } catch (exception: ServerStartupException) {
        val address = "${settings.host}:${settings.port}"
        throw StartupException("Cannot listen on $address: set HOST and PORT to a free address.")
    }
}
